import { screen } from '@testing-library/react-native';
import { buildHabit } from '../../../test/habit-records';
import { renderApp } from '../../../test/render-app';
import { buildWorkout } from '../../../test/workout-fixtures';
import { buildHabitCheckWrite } from '../habits/habit-writes';

async function renderDayLog(records) {
  const { user } = await renderApp({ initialRoute: 'Insights', now: '2027-01-14T12:00', records });
  await user.press(screen.getByRole('tab', { name: 'Day' }));
}

it("shows a habit's unit in the singular for an amount of 1", async () => {
  await renderDayLog([
    ...buildHabit('Read', { target: { comparison: 'atLeast', amount: 20, unit: 'pages' } }),
    buildHabitCheckWrite('Read', '2027-01-14', { amount: 1 }),
  ]);

  expect(screen.getByText('Habits · 1 page')).toBeOnTheScreen();
});

it('titles an unnamed workout by its muscle groups', async () => {
  await renderDayLog(buildWorkout('2027-01-14', undefined, { Squat: [{ repCount: 5 }] }));

  expect(screen.getByText('Legs')).toBeOnTheScreen();
});
