import { expect, it } from 'vitest';
import {
  appendPlannedSet,
  getLatestSets,
  planRepeatedExercises,
  planRoutineExercise,
} from './planned-sets';

it('takes the latest sets from the last exercise with a completed set', () => {
  const history = [{ sets: [{ repCount: 9, isPlanned: true }] }, { sets: [{ repCount: 8 }] }];

  expect(getLatestSets(history)).toEqual([{ repCount: 8 }]);
});

it('repeats only the sets that were completed', () => {
  const exercises = [
    { name: 'Squat', sets: [{ repCount: 8 }, { repCount: 6, isPlanned: true }] },
    { name: 'Lunge', sets: [{ isPlanned: true }] },
  ];

  expect(planRepeatedExercises(exercises)).toEqual([
    { name: 'Squat', sets: [{ repCount: 8, isPlanned: true }] },
  ]);
});

it('repeats every set of a workout with no completed set', () => {
  const exercises = [{ name: 'Squat', sets: [{ repCount: 6, isPlanned: true }] }];

  expect(planRepeatedExercises(exercises)).toEqual(exercises);
});

it("fills a routine's sets with the latest values where they exist", () => {
  const template = {
    sets: [
      { repCount: 5, weightKg: 50 },
      { repCount: 5, weightKg: 50 },
    ],
  };

  const { sets } = planRoutineExercise(template, [{ repCount: 6, weightKg: 70 }]);

  expect(sets).toEqual([
    { repCount: 6, weightKg: 70, isPlanned: true },
    { repCount: 5, weightKg: 50, isPlanned: true },
  ]);
});

it('appends a normal set after a warm-up', () => {
  expect(appendPlannedSet([{ repCount: 12, type: 'warmUp' }])[1]).toEqual({
    repCount: 12,
    isPlanned: true,
  });
});
