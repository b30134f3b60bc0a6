import { isCurrencyCode } from '@all-one/domain/money';

export type Direction = 'outgoing' | 'incoming';

export interface AmountParts {
  /** Unsigned, with its separators. */
  numberText: string;
  isNegative: boolean;
  /** A code or a symbol, or '' for none. */
  currencyText: string;
  /** From a DR or CR mark. */
  direction?: Direction;
}

const MAX_AMOUNT_TEXT_LENGTH = 40;
const AMOUNT = /^(\D*?)([.,]?\d(?:[\d.,'’\s]*\d)?)(\D*)$/;
const MINUS_SIGN = /[-\u2212\u2013]|\(.*\)/;
const DIRECTION_MARK = /\b[dc]r\b/i;
const CURRENCY_SYMBOL = /^(?:[a-z]{0,2}\p{Sc}|kr|rs|rp|rm|r|fr|zł|kč|ft|lei|tl|руб|円|元|원)$/iu;

export function isNonZeroAmount(amount: AmountParts | null): amount is AmountParts {
  return amount !== null && /[1-9]/.test(amount.numberText);
}

export function isCurrencyText(text: string): boolean {
  return isCurrencyCode(text.toUpperCase()) || CURRENCY_SYMBOL.test(text);
}

/** Splits "-$1,036.47", "(3.80)", "98,76- EUR" or "Rs. 500 Dr". Returns null for any other text. */
export function splitAmountText(text: string): AmountParts | null {
  if (text.length > MAX_AMOUNT_TEXT_LENGTH) return null;
  // The full stop of "Rs.500" is not a decimal point.
  const [, prefix, numberText, suffix] =
    AMOUNT.exec(text.normalize('NFKC').replace(/([a-zб])\./gi, '$1 ')) ?? [];
  if (!numberText) return null;
  const affixes = `${prefix} ${suffix}`;
  const currencyText = affixes.replace(DIRECTION_MARK, '').replace(/[-\u2212\u2013+()'\s]/g, '');
  if (currencyText && !isCurrencyText(currencyText)) return null;
  const parts = { numberText, isNegative: MINUS_SIGN.test(affixes), currencyText };
  const mark = DIRECTION_MARK.exec(affixes)?.[0].toLowerCase();
  return mark ? { ...parts, direction: mark === 'dr' ? 'outgoing' : 'incoming' } : parts;
}
