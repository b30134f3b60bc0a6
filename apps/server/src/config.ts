import { number, object, string, ValidationError } from 'yup';

const MIN_AUTH_SECRET_LENGTH = 32;
const PORT_MESSAGE = 'PORT must be an integer from 0 to 65535';
const TRUST_PROXY_MESSAGE =
  'TRUST_PROXY must be the number of reverse proxies in front of the server';

const environmentSchema = object({
  DATABASE_URL: string()
    .required('DATABASE_URL is required')
    .matches(/^postgres(ql)?:\/\//, {
      message: 'DATABASE_URL must start with postgres://',
      excludeEmptyString: true,
    }),
  SMTP_URL: string()
    .required('SMTP_URL is required')
    .matches(/^smtps?:\/\//, {
      message: 'SMTP_URL must start with smtp:// or smtps://',
      excludeEmptyString: true,
    }),
  MAIL_FROM: string().required('MAIL_FROM is required'),
  AUTH_SECRET: string()
    .required('AUTH_SECRET is required')
    .min(
      MIN_AUTH_SECRET_LENGTH,
      `AUTH_SECRET must have at least ${MIN_AUTH_SECRET_LENGTH} characters`,
    ),
  HOST: string().default('127.0.0.1'),
  PORT: number()
    .typeError(PORT_MESSAGE)
    .integer(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65_535, PORT_MESSAGE)
    .default(3000),
  TRUST_PROXY: number()
    .typeError(TRUST_PROXY_MESSAGE)
    .integer(TRUST_PROXY_MESSAGE)
    .min(0, TRUST_PROXY_MESSAGE)
    .default(0),
});

export interface Config {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  authSecret: string;
  host: string;
  port: number;
  trustedProxyCount: number;
}

export type ConfigResult =
  { status: 'valid'; config: Config } | { status: 'invalid'; errors: string[] };

export function parseConfig(environment: NodeJS.ProcessEnv): ConfigResult {
  try {
    const values = environmentSchema.validateSync({ ...environment }, { abortEarly: false });
    const config: Config = {
      databaseUrl: values.DATABASE_URL,
      smtpUrl: values.SMTP_URL,
      mailFrom: values.MAIL_FROM,
      authSecret: values.AUTH_SECRET,
      host: values.HOST,
      port: values.PORT,
      trustedProxyCount: values.TRUST_PROXY,
    };
    return { status: 'valid', config };
  } catch (error) {
    if (ValidationError.isError(error)) return { status: 'invalid', errors: error.errors };
    throw error;
  }
}
