import { string, type StringSchema } from 'yup';
import {
  formatAmount,
  getCurrencyExponent,
  MAX_AMOUNT_MINOR,
  parseAmount,
  type CurrencyCode,
} from '../money';
import { formatNumber, parseDecimalDigits, parseNumber, pluralizeNoun } from '../numbers';
import type { DisplayUnit } from '../units';

export interface NumberRange {
  min: number;
  max: number;
}

export interface NumberInputRules extends NumberRange {
  locale: string;
  fractionDigitCount?: number;
  unitLabel?: string;
  isOptional?: boolean;
}

export interface AmountInputRules {
  currency: CurrencyCode;
  locale: string;
  allowsZero?: boolean;
  isOptional?: boolean;
}

function getPrecisionError(
  text: string,
  locale: string,
  fractionDigitCount: number,
): string | undefined {
  const digits = parseDecimalDigits(text, locale);
  if (!digits || digits.fractionDigits.length <= fractionDigitCount) return undefined;
  if (fractionDigitCount === 0) return 'Enter a whole number';
  return `Use at most ${fractionDigitCount} ${pluralizeNoun(fractionDigitCount, 'decimal')}`;
}

export function getNumberInputError(text: string, rules: NumberInputRules): string | undefined {
  const { min, max, locale, fractionDigitCount = 0, unitLabel = '', isOptional } = rules;
  if (isOptional && text.trim() === '') return undefined;
  const value = parseNumber(text, locale);
  if (value === null || value < min || value > max) {
    const [minText, maxText] = [min, max].map((bound) =>
      formatNumber(bound, locale, fractionDigitCount),
    );
    return `Enter ${minText} to ${maxText} ${unitLabel}`.trim();
  }
  return getPrecisionError(text, locale, fractionDigitCount);
}

export function getAmountInputError(text: string, rules: AmountInputRules): string | undefined {
  const { currency, locale, allowsZero, isOptional } = rules;
  if (isOptional && text.trim() === '') return undefined;
  const amountMinor = parseAmount(text, currency, locale);
  if (amountMinor === null)
    return getPrecisionError(text, locale, getCurrencyExponent(currency)) ?? 'Enter an amount';
  if (allowsZero && amountMinor < 0) return 'Enter 0 or more';
  if (!allowsZero && amountMinor <= 0) return 'Enter more than 0';
  if (amountMinor > MAX_AMOUNT_MINOR)
    return `Enter at most ${formatAmount(MAX_AMOUNT_MINOR, currency, locale)}`;
  return undefined;
}

/** A schema for the text of a form field. `getError` also gets the whole form's values, and returns the message to show, if any. */
export function createInputSchema<Values>(
  getError: (text: string, values: Values) => string | undefined,
): StringSchema<string> {
  return string()
    .defined()
    .test((text, context) => {
      const message = getError(text, context.parent as Values);
      return message === undefined || context.createError({ message });
    });
}

export function createNumberInputSchema(rules: NumberInputRules): StringSchema<string> {
  return createInputSchema((text) => getNumberInputError(text, rules));
}

/** The rules for typing, in `unit`, a value whose stored form must lie within `storedRange`. */
export function getQuantityInputRules(
  storedRange: NumberRange,
  unit: DisplayUnit,
  locale: string,
): NumberInputRules {
  const scale = 10 ** unit.fractionDigitCount;
  return {
    min: Math.ceil((storedRange.min * scale) / unit.storedUnitsPerUnit) / scale,
    max: Math.floor((storedRange.max * scale) / unit.storedUnitsPerUnit) / scale,
    locale,
    fractionDigitCount: unit.fractionDigitCount,
    unitLabel: unit.label,
  };
}

/** The stored form of an optional text field: trimmed, and absent when blank. */
export function toOptionalText(text: string): string | undefined {
  return text.trim() || undefined;
}
