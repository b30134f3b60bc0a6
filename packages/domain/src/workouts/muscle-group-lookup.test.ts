import { expect, it } from 'vitest';
import { BUILT_IN_EXERCISES } from './built-in-exercises';
import { findMuscleGroup } from './muscle-group-lookup';

it.each([
  ['Bench Press (Barbell)', 'chest'],
  ['Bench Press - Close Grip (Barbell)', 'arms'],
  ['Bicep Curl (Dumbbell)', 'arms'],
  ['Lying Leg Curl (Machine)', 'legs'],
  ['Hanging Leg Raise', 'core'],
  ['Romanian Deadlift (Barbell)', 'legs'],
  ['Bent Over Row (Barbell)', 'back'],
  ['Back Squat', 'legs'],
  ['Walking Lunges', 'legs'],
  ['Rear Delt Fly', 'shoulders'],
  ['pullups', 'back'],
  ['Triceps Kickback', 'arms'],
  ['Yoga', 'other'],
  ['', 'other'],
])('maps "%s" to %s', (name, expected) => {
  expect(findMuscleGroup(name)).toBe(expected);
});

it('maps every built-in exercise to its own muscle group', () => {
  expect(
    BUILT_IN_EXERCISES.filter(({ name, muscleGroup }) => findMuscleGroup(name) !== muscleGroup),
  ).toEqual([]);
});
