import { object, string } from 'yup';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const INVALID_EMAIL_MESSAGE = 'Enter an address like name@example.com';
const INVALID_CODE_MESSAGE = 'Enter the 6 digits from the email';

export const codeRequestSchema = object({
  email: string()
    .trim()
    .lowercase()
    .required('Enter your email address')
    .max(254, INVALID_EMAIL_MESSAGE)
    .email(INVALID_EMAIL_MESSAGE)
    .matches(/@.+\./, { message: INVALID_EMAIL_MESSAGE, excludeEmptyString: true }),
});

export const signInCodeSchema = object({
  code: string()
    .transform((text: string) => text.replace(/[\s-]/g, ''))
    .required(INVALID_CODE_MESSAGE)
    .matches(/^\d{6}$/, INVALID_CODE_MESSAGE),
});

export const sessionRequestSchema = codeRequestSchema.concat(signInCodeSchema);
