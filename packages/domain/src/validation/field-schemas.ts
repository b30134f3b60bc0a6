import { number, string, type NumberSchema, type StringSchema } from 'yup';
import { isLocalDate, isLocalTime, isTimestamp } from '../dates';
import { isCurrencyCode, MAX_AMOUNT_MINOR } from '../money';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;

/** 1 to 128 printable ASCII characters, without the path separator. */
export function isRecordId(text: string): boolean {
  return /^[ -~]{1,128}$/.test(text) && !text.includes('/');
}

function createFormatSchema(formatName: string, isValid: (text: string) => boolean): StringSchema {
  return string().test(
    'format',
    ({ path }: { path: string }) => `${path} must be ${formatName}`,
    (value) => value === undefined || isValid(value),
  );
}

export const localDateSchema: StringSchema = createFormatSchema(
  'a date as YYYY-MM-DD',
  isLocalDate,
);
export const localTimeSchema: StringSchema = createFormatSchema('a time as HH:mm', isLocalTime);
export const timestampSchema: StringSchema = createFormatSchema(
  'an ISO 8601 UTC timestamp',
  isTimestamp,
);
export const recordIdSchema: StringSchema = createFormatSchema('a record id', isRecordId);
export const currencySchema: StringSchema = createFormatSchema('an ISO 4217 code', isCurrencyCode);

export const weekdaySchema: NumberSchema = number().integer().min(0).max(6);
export const amountMinorSchema: NumberSchema = number().integer().min(1).max(MAX_AMOUNT_MINOR);

export const noteSchema: StringSchema = string().max(
  MAX_NOTE_LENGTH,
  'Keep the note to 2,000 characters',
);

/** A title or name. Forms and records share it, so its messages are the user's. */
export function createNameSchema(requiredMessage: string): StringSchema<string> {
  return string()
    .trim()
    .required(requiredMessage)
    .max(MAX_NAME_LENGTH, `Keep it to ${MAX_NAME_LENGTH} characters`);
}
