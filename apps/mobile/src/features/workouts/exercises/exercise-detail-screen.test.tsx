import { buildSetWrite } from '@all-one/sync/store';
import { screen } from '@testing-library/react-native';
import { getButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/render-app';
import { buildWorkout } from '../../../../test/workout-fixtures';

async function renderSquatDetail(...records) {
  const app = await renderApp({ initialRoute: 'Workouts', records: records.flat() });
  await app.user.press(getButton('Exercises and records'));
  await app.user.press(getButton(/^Squat/));
  return app;
}

async function renameExercise(user, name) {
  await user.press(getButton('Edit exercise'));
  await user.paste(screen.getByLabelText('Name'), name);
  await user.press(getButton('Save'));
}

it('shows the heaviest weight and the best estimated one-rep max', async () => {
  await renderSquatDetail(
    buildWorkout('2026-03-02', 'Legs', { Squat: [{ weightKg: 90, repCount: 10 }] }),
    buildWorkout('2027-01-13', 'Legs', { Squat: [{ weightKg: 100, repCount: 1 }] }),
  );

  expect(screen.getByLabelText('100 kg heaviest weight')).toBeOnTheScreen();
  expect(screen.getByLabelText('120 kg estimated 1-rep max')).toBeOnTheScreen();
});

it('ignores an exercise whose session is deleted', async () => {
  const [, orphanWrite] = buildWorkout('2026-03-02', 'Legs', { Squat: [{ repCount: 50 }] });

  await renderSquatDetail(
    orphanWrite,
    buildWorkout('2027-01-13', 'Legs', { Squat: [{ repCount: 20 }] }),
  );

  expect(screen.getByLabelText('20 reps most reps')).toBeOnTheScreen();
});

it('renames the exercise in every workout and routine', async () => {
  const { user, queryRecords } = await renderSquatDetail(
    buildWorkout('2026-03-02', 'Legs', { Squat: [] }),
    buildWorkout('2027-01-13', 'Legs', { Squat: [] }),
    buildSetWrite('workoutRoutines', 'legs', {
      name: 'Legs',
      exercises: [{ name: 'Squat', muscleGroup: 'legs', sets: [] }],
    }),
  );

  await renameExercise(user, ' Back squat ');

  expect(screen.getByRole('heading', { name: 'Back squat' })).toBeOnTheScreen();
  expect(await queryRecords('exercises')).toMatchObject([
    { name: 'Back squat' },
    { name: 'Back squat' },
  ]);
  expect(await queryRecords('workoutRoutines')).toMatchObject([
    { exercises: [{ name: 'Back squat' }] },
  ]);
});

it("merges histories when renamed to another exercise's name", async () => {
  const { user } = await renderSquatDetail(
    buildWorkout('2026-03-02', 'Legs', { 'Air Squat': [{ repCount: 50 }] }),
    buildWorkout('2027-01-13', 'Legs', { Squat: [{ repCount: 20 }] }),
  );

  await renameExercise(user, 'air squat');

  expect(screen.getByText('Merged with Air Squat')).toBeOnTheScreen();
  expect(screen.getByLabelText('50 reps most reps')).toBeOnTheScreen();
});
