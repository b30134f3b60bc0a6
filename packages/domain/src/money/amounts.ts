import { formatNumber, getNumberFormat, parseDecimalDigits } from '../numbers';
import { getCurrencyExponent, getMinorUnitsPerMajor, type CurrencyCode } from './currencies';

/** Low enough that 9,000 maximal amounts still add up to a safe integer. */
export const MAX_AMOUNT_MINOR = 999_999_999_999;

export function toMajorUnits(amountMinor: number, currency: CurrencyCode): number {
  if (!Number.isSafeInteger(amountMinor)) {
    throw new RangeError(`amountMinor must be a safe integer, received ${amountMinor}`);
  }
  return amountMinor / getMinorUnitsPerMajor(currency);
}

function getCurrencyFormat(
  currency: CurrencyCode,
  locale: string,
  digitCount: number,
): Intl.NumberFormat {
  return getNumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}

export function formatAmount(amountMinor: number, currency: CurrencyCode, locale: string): string {
  const format = getCurrencyFormat(currency, locale, getCurrencyExponent(currency));
  return format.format(toMajorUnits(amountMinor, currency));
}

/** Like `formatAmount`, but "$1,200" for "$1,200.00". */
export function formatShortAmount(
  amountMinor: number,
  currency: CurrencyCode,
  locale: string,
): string {
  const amountMajor = toMajorUnits(amountMinor, currency);
  if (!Number.isInteger(amountMajor)) return formatAmount(amountMinor, currency, locale);
  return getCurrencyFormat(currency, locale, 0).format(amountMajor);
}

/** The initial text of an amount field: no symbol and no grouping. */
export function formatAmountInput(
  amountMinor: number,
  currency: CurrencyCode,
  locale: string,
): string {
  const amountMajor = toMajorUnits(amountMinor, currency);
  const minimumFractionDigits = Number.isInteger(amountMajor) ? 0 : getCurrencyExponent(currency);
  return getNumberFormat(locale, { useGrouping: false, minimumFractionDigits }).format(amountMajor);
}

// Derived from a formatted zero because Hermes on iOS lacks formatToParts.
export function getCurrencySymbol(currency: CurrencyCode, locale: string): string {
  return formatShortAmount(0, currency, locale)
    .replace(formatNumber(0, locale), '')
    .replace(/[\u200e\u200f]/g, '')
    .trim();
}

/** Returns minor units, or null when `text` is not a number or has more decimals than `currency`. */
export function parseAmount(text: string, currency: CurrencyCode, locale: string): number | null {
  const exponent = getCurrencyExponent(currency);
  const numberText = text
    .replace(new RegExp(currency, 'i'), '')
    .replace(getCurrencySymbol(currency, locale), '');
  const digits = parseDecimalDigits(numberText, locale);
  if (!digits || digits.fractionDigits.length > exponent) return null;
  const magnitude = Number(digits.integerDigits + digits.fractionDigits.padEnd(exponent, '0'));
  if (!Number.isSafeInteger(magnitude)) return null;
  return digits.isNegative ? 0 - magnitude : magnitude;
}

/** For text that a form schema has already accepted. */
export function parseValidAmount(text: string, currency: CurrencyCode, locale: string): number {
  const amountMinor = parseAmount(text, currency, locale);
  if (amountMinor === null)
    throw new RangeError(`text must be a ${currency} amount in ${locale}, received "${text}"`);
  return amountMinor;
}
