import { expect, it } from 'vitest';
import { inflectUnit } from './habit-units';

it.each([
  ['cups', 'cup'],
  ['pages', 'page'],
  ['glasses', 'glass'],
  ['stretches', 'stretch'],
  ['stories', 'story'],
  ['calories', 'calorie'],
  ['push-ups', 'push-up'],
  ['cups of oats', 'cup of oats'],
])('inflects "%s" to "%s" for an amount of 1', (unit, expected) => {
  expect(inflectUnit(unit, 1)).toBe(expected);
});

it.each(['km', 'ms', 'glass', 'm/s', ''])('returns "%s" unchanged for an amount of 1', (unit) => {
  expect(inflectUnit(unit, 1)).toBe(unit);
});

it.each([0, 1.5, 2])('keeps the plural for an amount of %d', (amount) => {
  expect(inflectUnit('cups', amount)).toBe('cups');
});
