import { buildSetWrite } from '@all-one/sync/store';
import { screen } from '@testing-library/react-native';
import { getButton, pickDate } from '../interactions';
import { renderApp } from '../render-app';

it('check 1: shows 50% and the days left after +5 on a new goal of 10', async () => {
  const { user } = await renderApp({ initialRoute: 'Goals', now: '2027-01-14T09:00:00' });
  expect(screen.getByText('No goals yet')).toBeOnTheScreen();

  await user.press(getButton('Add'));
  await user.type(screen.getByLabelText('Title'), 'Read books');
  await user.press(screen.getByRole('radio', { name: 'Learning' }));
  await user.type(screen.getByLabelText('Target'), '10');
  await user.press(getButton(/^Deadline/));
  await pickDate('2027-01-31');
  await user.press(getButton('Save'));
  await user.press(getButton('+5 for Read books'));

  expect(getButton(/^Read books/)).toHaveTextContent(/Learning · 17 days left.*50%/);
});

it('check 2: shows achieved and 100% after +1 on a goal at 9 of 10', async () => {
  const goal = {
    title: 'Read books',
    category: 'learning',
    unit: 'count',
    startValue: 0,
    currentValue: 9,
    targetValue: 10,
    deadline: '2027-01-31',
  };
  const { user } = await renderApp({
    initialRoute: 'Goals',
    records: [buildSetWrite('goals', 'books', goal)],
  });

  await user.press(getButton('+1 for Read books'));

  expect(getButton(/^Read books/)).toHaveTextContent(/Achieved.*100%/);
});
