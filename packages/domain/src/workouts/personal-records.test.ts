import { describe, expect, it } from 'vitest';
import { estimateOneRepMaxKg, findBrokenRecord, findPersonalRecords } from './personal-records';

describe('estimateOneRepMaxKg', () => {
  it.each([
    { set: { weightKg: 100, repCount: 1 }, expected: 100 },
    { set: { weightKg: 60, repCount: 10 }, expected: 80 },
    { set: { weightKg: 20, repCount: 16 }, expected: undefined },
    { set: { repCount: 10 }, expected: undefined },
  ])('returns $expected for $set', ({ set, expected }) => {
    expect(estimateOneRepMaxKg(set)).toBe(expected);
  });
});

describe('findPersonalRecords', () => {
  it('dates a tied record by its first occurrence', () => {
    const history = [
      { date: '2027-01-14', sets: [{ repCount: 10 }] },
      { date: '2027-01-07', sets: [{ repCount: 10 }] },
    ];

    expect(findPersonalRecords(history)).toEqual({ repCount: { date: '2027-01-07', value: 10 } });
  });
});

describe('findBrokenRecord', () => {
  const lift = { weightKg: 60, repCount: 8 };

  it.each([
    { earlierSet: lift, set: { weightKg: 62.5, repCount: 1 }, expected: 'weightKg' },
    { earlierSet: lift, set: { weightKg: 60, repCount: 9 }, expected: 'oneRepMaxKg' },
    { earlierSet: lift, set: lift, expected: undefined },
    { earlierSet: lift, set: { weightKg: 20, repCount: 30 }, expected: undefined },
    { earlierSet: lift, set: { weightKg: 70, repCount: 8, isPlanned: true }, expected: undefined },
    { earlierSet: lift, set: { weightKg: 70, repCount: 8, type: 'warmUp' }, expected: undefined },
    { earlierSet: { repCount: 8 }, set: { repCount: 9 }, expected: 'repCount' },
    {
      earlierSet: { durationSeconds: 60 },
      set: { durationSeconds: 61 },
      expected: 'durationSeconds',
    },
    {
      earlierSet: { distanceKm: 5, durationSeconds: 1500 },
      set: { distanceKm: 5, durationSeconds: 1800 },
      expected: undefined,
    },
  ])('returns $expected for $set after $earlierSet', ({ earlierSet, set, expected }) => {
    const earlierRecords = findPersonalRecords([{ date: '2027-01-07', sets: [earlierSet] }]);

    expect(findBrokenRecord([set], 0, earlierRecords)).toBe(expected);
  });

  it("returns undefined in an exercise's first workout", () => {
    expect(findBrokenRecord([lift], 0, {})).toBeUndefined();
  });

  it('returns undefined for a set that ties an earlier set of its workout', () => {
    expect(
      findBrokenRecord([{ repCount: 9 }, { repCount: 9 }], 1, { repCount: { value: 8 } }),
    ).toBeUndefined();
  });
});
