import { expect, it } from 'vitest';
import { parseNumber } from './parse-number';

it.each([
  ['2,55', 'nl-BE', 2.55],
  ['2.55', 'nl-BE', 2.55],
  ['2,55', 'en-US', 2.55],
  ['1,250', 'en-US', 1250],
  ['1,250', 'de-DE', 1.25],
  ['1.250', 'de-DE', 1250],
  ['0,250', 'en-US', 0.25],
  ['1.234,5', 'en-US', 1234.5],
  ['1\u202f234,5', 'fr-FR', 1234.5],
  ['1’234.5', 'de-CH', 1234.5],
  ['12,34,567', 'en-IN', 1_234_567],
  ['٢٫٥', 'ar-EG', 2.5],
  ['２５０', 'ja-JP', 250],
  [' .5 ', 'en-US', 0.5],
  ['5.', 'en-US', 5],
  ['−3', 'en-US', -3],
])('parses "%s" in %s as %d', (text, locale, expected) => {
  expect(parseNumber(text, locale)).toBe(expected);
});

it.each([
  '',
  '.',
  '-',
  '1e3',
  '0x10',
  'Infinity',
  'NaN',
  '1,2,3',
  '1.2.3',
  '1 2',
  '12 ml',
  '9'.repeat(400),
])('returns null for "%s"', (text) => {
  expect(parseNumber(text, 'en-US')).toBeNull();
});
