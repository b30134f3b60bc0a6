import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatAmount,
  formatAmountInput,
  formatShortAmount,
  MAX_AMOUNT_MINOR,
  parseAmount,
} from './amounts';
import { CURRENCIES } from './currencies';

describe.each(['en-US', 'de-DE', 'fr-FR', 'en-IN'])('in %s', (locale) => {
  const amounts = fc.oneof(
    fc.integer({ min: 0, max: 2_000_000 }),
    fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
    fc.nat(9999).map((value) => value * 1000),
  );
  const currencies = fc.constantFrom(...CURRENCIES.map(({ code }) => code));

  it.each([{ format: formatAmount }, { format: formatShortAmount }, { format: formatAmountInput }])(
    'parses the result of $format.name back to the amount',
    ({ format }) => {
      fc.assert(
        fc.property(amounts, currencies, (amountMinor, currency) => {
          expect(parseAmount(format(amountMinor, currency, locale), currency, locale)).toBe(
            amountMinor,
          );
        }),
        { numRuns: 2000 },
      );
    },
  );
});

describe('parseAmount', () => {
  it.each([
    ['9.95', 'USD', 995],
    ['1.1', 'USD', 110],
    ['1000', 'JPY', 1000],
    ['1.005', 'KWD', 1005],
    ['12 usd', 'USD', 1200],
  ])('parses "%s" %s as %d minor units', (text, currency, expected) => {
    expect(parseAmount(text, currency, 'en-US')).toBe(expected);
  });

  it.each([
    ['1.005', 'USD'],
    ['1.5', 'JPY'],
    ['€5', 'USD'],
  ])('returns null for "%s" %s', (text, currency) => {
    expect(parseAmount(text, currency, 'en-US')).toBeNull();
  });
});

describe('formatAmount', () => {
  it('shows no decimals for JPY', () => {
    expect(formatAmount(1000, 'JPY', 'en-US')).toBe('¥1,000');
  });

  it('throws for a fractional amountMinor', () => {
    expect(() => formatAmount(9.95, 'USD', 'en-US')).toThrow(
      'amountMinor must be a safe integer, received 9.95',
    );
  });
});
