import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getDisplayUnit, toDisplayValue, toStoredValue } from './units';

it('stores 90 lb as 40.823 kg', () => {
  expect(toStoredValue(90, getDisplayUnit('weight', 'imperial'))).toBe(40.823);
});

it.each(['volume', 'weight', 'height', 'distance'])(
  'reads every imperial %s back as it was typed',
  (quantity) => {
    const unit = getDisplayUnit(quantity, 'imperial');
    const typedValues = fc.nat(100_000).map((value) => value / 10 ** unit.fractionDigitCount);

    fc.assert(
      fc.property(typedValues, (value) => {
        expect(toDisplayValue(toStoredValue(value, unit), unit)).toBe(value);
      }),
      { numRuns: 2000 },
    );
  },
);
