import { fireEvent, screen } from '@testing-library/react-native';
import { getButton } from '../../../test/interactions';
import { renderApp, runAndFlush } from '../../../test/render-app';
import { buildWorkout, startWorkout } from '../../../test/workout-fixtures';

const SET = { weightKg: 50, repCount: 10 };

function renderWorkouts(...workouts) {
  return renderApp({
    initialRoute: 'Workouts',
    now: '2027-01-14T18:00:00',
    records: workouts.flat(),
  });
}

it('stores nothing when a new workout is left without an exercise', async () => {
  const { user, queryRecords } = await renderWorkouts();

  await user.press(getButton('New workout'));
  await user.press(getButton('Back'));

  expect(await queryRecords('workoutSessions')).toEqual([]);
});

it("shows the week's count and the last workout on the Home tile", async () => {
  const { user } = await renderWorkouts(
    buildWorkout('2027-01-10', 'Push', { Dip: [SET] }),
    buildWorkout('2027-01-13', 'Legs', { Squat: [SET] }),
  );

  await user.press(getButton('Back'));

  expect(getButton('Workouts: 1 this week, Last: Legs · Yesterday')).toBeOnTheScreen();
});

it("continues Sunday night's workout after the week has changed", async () => {
  const { user, resumeAppAt } = await renderApp({
    initialRoute: 'Workouts',
    now: '2027-01-17T23:30:00',
  });
  await startWorkout(user, 'Squat');
  await user.press(getButton('Back'));

  await resumeAppAt('2027-01-18T00:10:00');

  expect(getButton('Continue workout')).toBeOnTheScreen();
});

it('filters the list and the totals by muscle group', async () => {
  const { user } = await renderWorkouts(
    buildWorkout('2027-01-12', 'Mixed', { Squat: [SET], 'Bench press': [SET] }),
    buildWorkout('2027-01-13', 'Lower', { Lunge: [SET] }),
  );

  await user.press(screen.getByRole('radio', { name: 'Chest' }));

  expect(getButton('Mixed, Bench press, 1 set')).toBeOnTheScreen();
  expect(screen.queryByText('Lunge')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('500 kg lifted')).toBeOnTheScreen();
});

it.each([
  { tab: 'Day', expected: 'Legs: 1 set' },
  { tab: 'Week', expected: 'Legs: 2 sets' },
  { tab: 'Month', expected: 'Legs: 3 sets' },
])('counts sets per muscle group by $tab', async ({ tab, expected }) => {
  const workouts = ['2027-01-07', '2027-01-11', '2027-01-14'].map((date) =>
    buildWorkout(date, 'Lower', { Squat: [SET] }),
  );
  const { user } = await renderWorkouts(...workouts);

  await user.press(screen.getByRole('tab', { name: tab }));

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

it('repeats a workout once on a double tap', async () => {
  const { queryRecords } = await renderWorkouts(
    buildWorkout('2027-01-13', 'Lower', { Squat: [SET] }),
  );
  const button = getButton('Repeat Lower from Yesterday');

  await runAndFlush(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await queryRecords('workoutSessions')).toHaveLength(2);
});

it('starts a saved routine with the latest weights', async () => {
  const { user } = await renderWorkouts(
    buildWorkout('2027-01-11', 'Lower', { Squat: [{ weightKg: 50, repCount: 10 }] }),
    buildWorkout('2027-01-13', 'Heavy', { Squat: [{ weightKg: 70, repCount: 5 }] }),
  );
  await user.press(getButton('Lower, Squat, 1 set'));
  await user.press(getButton('Workout options'));
  await user.press(getButton('Save as routine'));
  await user.press(getButton('Save'));
  await user.press(getButton('Back'));

  await user.press(getButton('Start routine Lower'));

  expect(screen.getByLabelText('Squat set 1 kg')).toHaveDisplayValue('70');
});
