import { parseConfig, type Config } from './config';
import { createServer } from './create-server';
import { describeError } from './describe-error';
import { createSmtpMailer } from './mail/smtp-mailer';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function startServer(config: Config): Promise<void> {
  const server = await createServer({
    databaseUrl: config.databaseUrl,
    authSecret: config.authSecret,
    trustedProxyCount: config.trustedProxyCount,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    clock: { now: () => new Date() },
    logStream: process.stdout,
  });
  await server.listen({ host: config.host, port: config.port });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
}

const configResult = parseConfig(process.env);
if (configResult.status === 'invalid') exitWithError(configResult.errors.join('\n'));

await startServer(configResult.config).catch((error: unknown) =>
  exitWithError(`Cannot start the server: ${describeError(error)}`),
);
