import currencyCodes from 'currency-codes';

/** An ISO 4217 code, such as `USD`. */
export type CurrencyCode = string;

export interface Currency {
  code: CurrencyCode;
  name: string;
  exponent: number;
}

export const CURRENCIES: readonly Currency[] = currencyCodes.data.map(
  ({ code, currency, digits }) => ({
    code,
    name: currency,
    exponent: digits,
  }),
);

const EXPONENT_BY_CODE = new Map(CURRENCIES.map(({ code, exponent }) => [code, exponent]));

export function isCurrencyCode(text: string): boolean {
  return EXPONENT_BY_CODE.has(text);
}

export function getCurrencyExponent(currency: CurrencyCode): number {
  const exponent = EXPONENT_BY_CODE.get(currency);
  if (exponent === undefined)
    throw new RangeError(`currency must be an ISO 4217 code, received "${currency}"`);
  return exponent;
}

export function getMinorUnitsPerMajor(currency: CurrencyCode): number {
  return 10 ** getCurrencyExponent(currency);
}
