import { screen } from '@testing-library/react-native';
import { getButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/render-app';
import { buildWorkout } from '../../../../test/workout-fixtures';

async function searchExercises(searchText, records = []) {
  const app = await renderApp({ initialRoute: 'Workouts', records });
  await app.user.press(getButton('New workout'));
  await app.user.press(getButton('Add exercise'));
  await app.user.type(screen.getByLabelText('Exercise name'), searchText);
  return app;
}

it("suggests the user's spelling of an exercise that is older than the first page", async () => {
  const recentSets = Object.fromEntries(
    Array.from({ length: 100 }, (_, index) => [`Drill ${index}`, []]),
  );
  const records = [
    ...buildWorkout('2020-01-01', 'Old', { 'Sled Drag': [] }),
    ...buildWorkout('2026-01-01', 'Recent', recentSets),
  ];

  await searchExercises(' sled  drag', records);

  expect(getButton('Add Sled Drag')).toBeOnTheScreen();
  expect(screen.queryByText('New exercise')).not.toBeOnTheScreen();
});

it('suggests a muscle group for a new name', async () => {
  await searchExercises('Box squat');

  expect(screen.getByRole('radio', { name: 'Legs' })).toBeChecked();
});

it('adds a new exercise with the chosen muscle group and measure', async () => {
  const { user, queryRecords } = await searchExercises('L-hold');

  await user.press(screen.getByRole('radio', { name: 'Core' }));
  await user.press(screen.getByRole('radio', { name: 'Time' }));
  await user.press(getButton('Add L-hold'));

  expect(await queryRecords('exercises')).toMatchObject([
    { name: 'L-hold', muscleGroup: 'core', measure: 'duration' },
  ]);
});
