import { screen } from '@testing-library/react-native';
import { getButton } from '../interactions';
import { renderApp } from '../render-app';

async function addExpense(user, amount, category) {
  await user.press(getButton('Add expense'));
  await user.type(screen.getByLabelText('Amount'), amount);
  await user.press(screen.getByRole('radio', { name: category }));
  await user.press(getButton('Save'));
}

it('check 7: the report on the 10th shows total 500, daily average 50, 50% used and two slices', async () => {
  const { user } = await renderApp({ initialRoute: 'Expenses', now: '2027-01-10T12:00:00' });
  await user.press(screen.getByRole('tab', { name: 'Budget' }));
  await user.press(getButton('Set a budget'));
  await user.type(screen.getByLabelText('Amount a month'), '1000');
  await user.press(getButton('Save'));
  await user.press(screen.getByRole('tab', { name: 'List' }));
  await addExpense(user, '300', 'Food');
  await addExpense(user, '200', 'Transport');

  await user.press(screen.getByRole('tab', { name: 'Reports' }));

  expect(screen.getByLabelText('Total spent $500.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('$50.00 daily average')).toBeOnTheScreen();
  expect(screen.getByText('50% of $1,000 budget')).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: 'Spending by category. Food 60%. Transport 40%' }),
  ).toBeOnTheScreen();
});
