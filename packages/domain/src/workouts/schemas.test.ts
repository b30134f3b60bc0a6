import { expect, it } from 'vitest';
import { workoutCollections } from './schemas';

it.each([
  { set: { repCount: 1 }, expected: true },
  { set: { repCount: 999, weightKg: 62.5 }, expected: true },
  { set: { durationSeconds: 60 }, expected: true },
  { set: { isPlanned: true }, expected: true },
  { set: { repCount: 1000 }, expected: false },
  { set: { repCount: 8.5 }, expected: false },
  { set: { weightKg: 60 }, expected: false },
  { set: null, expected: false },
])('validates the set $set as $expected', ({ set, expected }) => {
  const exercise = {
    sessionId: 'a',
    date: '2027-01-14',
    name: 'Squat',
    muscleGroup: 'legs',
    sortIndex: 0,
    sets: [set],
  };

  expect(workoutCollections.exercises.schema.isValidSync(exercise, { strict: true })).toBe(
    expected,
  );
});
