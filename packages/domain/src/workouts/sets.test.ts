import { describe, expect, it } from 'vitest';
import { completeFilledSets, findNextSet, findPreviousSet } from './sets';

describe('findPreviousSet', () => {
  const previousSets = [{ repCount: 15, type: 'warmUp' }, { repCount: 8 }];

  it("skips last time's warm-up for a normal set", () => {
    expect(findPreviousSet([{}], 0, previousSets)).toEqual({ repCount: 8 });
  });

  it('returns undefined for a set beyond those of last time', () => {
    expect(findPreviousSet([{}, {}], 1, previousSets)).toBeUndefined();
  });
});

describe('completeFilledSets', () => {
  it('leaves a set without its required field planned', () => {
    const sets = [
      { repCount: 8, isPlanned: true },
      { weightKg: 60, isPlanned: true },
    ];

    expect(completeFilledSets({ sets })).toEqual([
      { repCount: 8 },
      { weightKg: 60, isPlanned: true },
    ]);
  });
});

describe('findNextSet', () => {
  it('prefers the exercise in progress to a skipped one', () => {
    const exercises = [
      { name: 'Squat', sets: [{ isPlanned: true }] },
      { name: 'Lunge', sets: [{ repCount: 8 }, { isPlanned: true }] },
    ];

    expect(findNextSet(exercises)).toMatchObject({ name: 'Lunge', setNumber: 2 });
  });

  it('returns undefined when every set is completed', () => {
    expect(findNextSet([{ name: 'Squat', sets: [{ repCount: 8 }] }])).toBeUndefined();
  });
});
