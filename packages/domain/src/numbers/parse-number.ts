import { formatNumber } from './format-number';

export interface DecimalDigits {
  isNegative: boolean;
  integerDigits: string;
  fractionDigits: string;
}

// Groups of three (1,234,567) or Indian groups (12,34,567), with one separator throughout.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}$/;

function toAsciiDigit(character: string, locale: string): string {
  const digit = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9].find(
    (value) => formatNumber(value, locale) === character,
  );
  return String(digit ?? character);
}

function normalizeCharacters(text: string, locale: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200e\u200f\u061c]/g, '') // bidirectional marks
    .replace(/\u066b/g, '.') // Arabic decimal separator
    .replace(/[\u066c\u2019]/g, "'") // Arabic and Swiss group separators
    .replace(/\u2212/g, '-')
    .replace(/[^ -~]/g, (character) => toAsciiDigit(character, locale))
    .trim();
}

function isGroupedInteger(text: string, locale: string): boolean {
  if (!GROUPED_INTEGER.test(text)) return false;
  // Only "1,250" and "1.250" are ambiguous; the locale's group separator decides them.
  const ambiguousSeparator = /^\d+([.,])\d{3}$/.exec(text)?.[1];
  return !ambiguousSeparator || formatNumber(1_000_000, locale).includes(ambiguousSeparator);
}

/** Splits a typed number into its digits without floating point. Returns null for any other text. */
export function parseDecimalDigits(text: string, locale: string): DecimalDigits | null {
  const normalizedText = normalizeCharacters(text, locale);
  const isNegative = normalizedText.startsWith('-');
  const unsignedText = normalizedText.replace(/^[+-]\s*/, '');
  if (/^\d+$/.test(unsignedText) || isGroupedInteger(unsignedText, locale)) {
    return { isNegative, integerDigits: unsignedText.replace(/\D/g, ''), fractionDigits: '' };
  }

  const [, integerText = '', separator, fractionDigits = ''] =
    /^(.*)([.,])(\d*)$/.exec(unsignedText) ?? [];
  if (!separator || integerText.includes(separator) || integerText + fractionDigits === '')
    return null;
  if (!/^\d*$/.test(integerText) && !GROUPED_INTEGER.test(integerText)) return null;
  return { isNegative, integerDigits: integerText.replace(/\D/g, '') || '0', fractionDigits };
}

export function parseNumber(text: string, locale: string): number | null {
  const digits = parseDecimalDigits(text, locale);
  if (!digits) return null;
  const magnitude = Number(`${digits.integerDigits}.${digits.fractionDigits}`);
  if (magnitude > Number.MAX_SAFE_INTEGER) return null;
  return digits.isNegative ? 0 - magnitude : magnitude;
}

/** For text that a form schema has already accepted. */
export function parseValidNumber(text: string, locale: string): number {
  const value = parseNumber(text, locale);
  if (value === null)
    throw new RangeError(`text must be a number in ${locale}, received "${text}"`);
  return value;
}
