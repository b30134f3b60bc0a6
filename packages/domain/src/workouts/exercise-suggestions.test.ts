import { expect, it } from 'vitest';
import { suggestExercises } from './exercise-suggestions';

it('matches the words of searchText in any order', () => {
  expect(suggestExercises([], 'press ARNO').builtInExercises).toMatchObject([
    { name: 'Arnold press' },
  ]);
});

it("hides a built-in exercise that is in the user's history under another spelling", () => {
  const ownExercises = [{ name: 'Chin Up', muscleGroup: 'arms' }];

  expect(suggestExercises(ownExercises, 'chin-up')).toEqual({
    ownExercises,
    builtInExercises: [],
    hasExactMatch: true,
  });
});

it('has no exact match for a part of a name', () => {
  expect(suggestExercises([], 'Bench').hasExactMatch).toBe(false);
});
