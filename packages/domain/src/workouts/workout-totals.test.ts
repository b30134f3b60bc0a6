import { expect, it } from 'vitest';
import {
  calculateVolumeKg,
  countSetsByMuscleGroup,
  isWorkoutDone,
  joinWorkouts,
} from './workout-totals';

it('orders exercises by sortIndex and drops those without a session', () => {
  const exercises = [
    { id: 'second', sessionId: 'a', sortIndex: 1 },
    { id: 'orphan', sessionId: 'deleted', sortIndex: 0 },
    { id: 'first', sessionId: 'a', sortIndex: 0 },
  ];

  expect(joinWorkouts([{ id: 'a' }], exercises)).toMatchObject([
    { exercises: [{ id: 'first' }, { id: 'second' }] },
  ]);
});

it.each([
  { sets: [], expected: false },
  { sets: [{ repCount: 8, isPlanned: true }], expected: false },
  { sets: [{ repCount: 8 }], expected: true },
])('isWorkoutDone returns $expected for the sets $sets', ({ sets, expected }) => {
  expect(isWorkoutDone({ exercises: [{ sets }] })).toBe(expected);
});

it('adds weight × reps of the completed sets', () => {
  const sets = [
    { repCount: 10, weightKg: 60 },
    { repCount: 8, weightKg: 62.5 },
    { repCount: 20 },
    { repCount: 6, weightKg: 70, isPlanned: true },
  ];

  expect(calculateVolumeKg([{ sets }])).toBe(1100);
});

it('counts sets per muscle group without warm-up or planned sets', () => {
  const exercises = [
    { muscleGroup: 'chest', sets: [{ type: 'warmUp' }, {}, { isPlanned: true }] },
    { muscleGroup: 'legs', sets: [{ type: 'drop' }, { type: 'failure' }] },
  ];

  expect(countSetsByMuscleGroup(exercises)).toEqual([
    { muscleGroup: 'legs', setCount: 2 },
    { muscleGroup: 'chest', setCount: 1 },
  ]);
});
