import { screen } from '@testing-library/react-native';
import { getButton, pickDate } from '../interactions';
import { renderApp } from '../render-app';

it('check 12: an unfinished assignment due yesterday is listed under Overdue', async () => {
  const { user } = await renderApp({ initialRoute: 'Assignments', now: '2027-01-14T14:40:00' });
  await user.press(getButton('New assignment'));
  await user.paste(screen.getByLabelText('Title'), 'Essay');
  await user.press(getButton(/^Due date/));
  await pickDate('2027-01-13');
  await user.press(getButton('Save'));
  expect(screen.getByText('Nothing pending')).toBeOnTheScreen();

  await user.press(screen.getByRole('tab', { name: 'Overdue 1' }));

  expect(getButton('Edit Essay, due Yesterday, 1 day overdue')).toBeOnTheScreen();
});
