import { expect, it } from 'vitest';
import { estimateDistanceKm, estimateKcal } from './step-estimates';

it.each([
  { heightCm: undefined, expected: 7 },
  { heightCm: 180, expected: 7.47 },
])('estimates $expected km for 10,000 steps at heightCm $heightCm', ({ heightCm, expected }) => {
  expect(estimateDistanceKm(10_000, heightCm)).toBeCloseTo(expected);
});

it.each([
  { weightKg: undefined, expected: 400 },
  { weightKg: 84, expected: 480 },
])('estimates $expected kcal for 10,000 steps at weightKg $weightKg', ({ weightKg, expected }) => {
  expect(estimateKcal(10_000, weightKg)).toBeCloseTo(expected);
});
