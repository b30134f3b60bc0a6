import { fireEvent, screen } from '@testing-library/react-native';
import { buildBudget, buildExpense, renderExpenses } from '../../../test/expense-records';
import { getButton } from '../../../test/interactions';
import { advanceTime, runAndFlush } from '../../../test/render-app';
import { getColors } from '../../ui/theme/colors';

const ERROR_STYLE = { color: getColors(false).error };

async function openTab(name, records, options) {
  const app = await renderExpenses(records, options);
  await app.user.press(screen.getByRole('tab', { name }));
  return app;
}

describe('List', () => {
  it('restores a deleted expense on Undo', async () => {
    const { user } = await renderExpenses([buildExpense(350, { note: 'Coffee' })]);
    await user.press(getButton('Delete Coffee, $3.50'));

    await user.press(getButton('Undo'));

    expect(getButton('Edit Coffee, $3.50')).toBeOnTheScreen();
  });

  it.each([
    { unit: 'Week', expected: '$1.00 total' },
    { unit: 'Month', expected: '$3.00 total' },
  ])('totals the $unit', async ({ unit, expected }) => {
    await openTab(unit, [
      buildExpense(100, { date: '2027-01-11' }),
      buildExpense(200, { date: '2027-01-10' }),
    ]);

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it("keeps two currencies apart in today's total", async () => {
    await renderExpenses([buildExpense(100), buildExpense(200, { currency: 'EUR' })]);

    expect(screen.getByLabelText('Spent today $1.00 + €2.00')).toBeOnTheScreen();
  });

  it('finds a note of any year, without case or accents', async () => {
    const { user } = await renderExpenses([
      buildExpense(100, { note: 'Café Luna', date: '2020-05-01' }),
      buildExpense(200, { note: 'Bus' }),
    ]);
    await user.press(getButton('Search expenses'));

    await user.paste(screen.getByLabelText('Search notes'), 'cafe ');
    await advanceTime(250);

    expect(getButton(/^Edit/)).toHaveTextContent(/Café Luna/);
  });
});

describe('Budget', () => {
  it('shows the amount left per day and the today marker', async () => {
    await openTab('Budget', [buildBudget(120_000), buildExpense(50_400)], {
      now: '2027-01-14T12:00:00',
    });

    expect(screen.getByText('$38.66 a day for the 18 days left')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today is 45% through the month')).toBeOnTheScreen();
  });

  it("keeps an earlier month's budget after a change", async () => {
    const { user } = await openTab('Budget', [buildBudget(50_000, { startDate: '2026-11-01' })]);
    await user.press(getButton('Change budget'));
    await user.paste(screen.getByLabelText('Amount a month'), '800');
    await user.press(getButton('Save'));
    expect(screen.getByLabelText('Monthly budget $800')).toBeOnTheScreen();

    await user.press(getButton('Previous month'));

    expect(screen.getByLabelText('Monthly budget $500')).toBeOnTheScreen();
  });

  it('removes a budget inherited from an earlier month', async () => {
    const { user } = await openTab('Budget', [buildBudget(50_000, { startDate: '2026-11-01' })]);

    await user.press(getButton('Change budget'));
    await user.press(getButton('Remove budget'));

    expect(getButton('Set a budget')).toBeOnTheScreen();
  });

  it('shows how far a category is over its new limit', async () => {
    const { user } = await openTab('Budget', [buildExpense(2500, { category: 'fun' })]);

    await user.press(getButton(/^Fun/));
    await user.paste(screen.getByLabelText('Amount a month'), '20');
    await user.press(getButton('Save'));

    expect(getButton('Fun, $25.00 of $20, $5.00 over')).toBeOnTheScreen();
  });

  it('shows the percent used on the Home tile', async () => {
    await renderExpenses([buildBudget(10_000), buildExpense(1840)], { initialRoute: 'Home' });

    expect(getButton('Expenses: $18.40 today, 18% of budget used')).toBeOnTheScreen();
  });
});

describe('Reports', () => {
  it('averages ¥1,000 as ¥333 on the 3rd', async () => {
    await openTab('Reports', [buildExpense(1000, { currency: 'JPY', date: '2027-01-01' })], {
      now: '2027-01-03T12:00:00',
    });

    expect(screen.getByLabelText('Total spent ¥1,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('¥333 daily average')).toBeOnTheScreen();
  });

  it('shows 1.10 + 2.20 of 3.30 as 100%, not red', async () => {
    await openTab('Reports', [
      buildBudget(330),
      buildExpense(110),
      buildExpense(220, { category: 'fun' }),
    ]);

    expect(screen.getByText('100%')).not.toHaveStyle(ERROR_STYLE);
  });

  it('turns red one cent over the budget', async () => {
    await openTab('Reports', [buildBudget(100_000), buildExpense(100_001)]);

    expect(screen.getByText('101%')).toHaveStyle(ERROR_STYLE);
  });

  it('reports a second currency separately', async () => {
    const { user } = await openTab('Reports', [
      buildExpense(100),
      buildExpense(200, { currency: 'EUR' }),
    ]);

    await user.press(screen.getByRole('radio', { name: '€2.00' }));

    expect(screen.getByLabelText('Total spent €2.00')).toBeOnTheScreen();
  });

  it('stops the month picker at the current month', async () => {
    await openTab('Reports', []);

    expect(getButton('Next month')).toBeDisabled();
  });

  it('jumps to a picked month', async () => {
    const { user } = await openTab('Reports', [buildExpense(3000, { date: '2026-06-10' })]);

    await user.press(getButton('Month, January 2027'));
    await user.press(screen.getByRole('radio', { name: 'June 2026' }));

    expect(screen.getByLabelText('$1.00 daily average')).toBeOnTheScreen();
  });

  it('lists the expenses of a pressed slice', async () => {
    await openTab('Reports', [
      buildExpense(300),
      buildExpense(200, { category: 'transport', note: 'Taxi' }),
    ]);
    const chart = screen.getByRole('img', { name: /Spending by category/ });

    fireEvent(chart, 'pressIn', { nativeEvent: { locationX: 10, locationY: 60 } });
    await runAndFlush(() => fireEvent.press(chart));

    expect(getButton(/^Edit/)).toHaveTextContent(/Taxi/);
  });

  it('charts the last twelve months', async () => {
    await openTab('Reports', [
      buildExpense(100, { date: '2026-01-31' }),
      buildExpense(200, { date: '2026-02-01' }),
    ]);

    expect(
      screen.getByRole('img', { name: 'Spending per month. Feb 2026: $2.00' }),
    ).toBeOnTheScreen();
  });
});
