import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getButton } from '../../../../test/interactions';
import { renderAppWithAdapters } from '../../../../test/native-mocks';
import { logSet, startWorkout } from '../../../../test/workout-fixtures';

it('explains exact alarms at the first rest timer on Android', async () => {
  const { user } = await renderAppWithAdapters({ initialRoute: 'Workouts' });
  await startWorkout(user, 'Squat');

  await logSet(user, 'Squat set 1', { reps: '8' });

  expect(screen.getByText(/allow Alarms & reminders/)).toBeOnTheScreen();
});

it("opens Android's exact-alarm setting from the sheet", async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  const { user } = await renderAppWithAdapters({ initialRoute: 'Workouts' });
  await user.press(getButton('New workout'));
  await user.press(getButton('Rest'));

  await user.press(getButton('Open settings'));

  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});
