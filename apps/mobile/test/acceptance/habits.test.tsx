import { screen } from '@testing-library/react-native';
import { getButton } from '../interactions';
import { renderApp } from '../render-app';

it('check 8: a weekdays habit checked Thursday and Friday has a streak of 2 on Monday', async () => {
  const { user, resumeAppAt } = await renderApp({
    initialRoute: 'Habits',
    now: '2027-01-14T09:00:00',
  });
  await user.press(getButton('New habit'));
  await user.type(screen.getByLabelText('Name'), 'Study');
  await user.press(screen.getByRole('radio', { name: 'Weekdays' }));
  await user.press(getButton('Save'));
  await user.press(screen.getByRole('checkbox', { name: /Study, Today/ }));
  await resumeAppAt('2027-01-15T09:00:00');
  await user.press(screen.getByRole('checkbox', { name: /Study, Today/ }));

  await resumeAppAt('2027-01-18T09:00:00');

  expect(screen.getByRole('checkbox', { name: /Study, Today/ })).not.toBeChecked();
  expect(getButton('Study, streak 2 days, best 2 days')).toHaveTextContent(/2 days/);
});
