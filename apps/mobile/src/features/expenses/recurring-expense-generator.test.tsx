import { buildRemoveWrite, buildSetWrite } from '@all-one/sync/store';
import { screen } from '@testing-library/react-native';
import { renderExpenses } from '../../../test/expense-records';
import { getButton, pickDate } from '../../../test/interactions';
import { advanceTime, runAndFlush, TEST_EMAIL } from '../../../test/render-app';
import { buildRecurringExpenseWrites } from './expense-writes';

const RENT = {
  amountMinor: 50_000,
  currency: 'USD',
  category: 'bills',
  note: 'Rent',
  frequency: 'monthly',
  startDate: '2026-01-31',
};

function renderWithRent(options) {
  return renderExpenses([buildSetWrite('recurringExpenses', 'rent', RENT)], {
    now: '2026-01-31T12:00:00',
    ...options,
  });
}

async function listExpenseDates({ queryRecords }) {
  return (await queryRecords('expenses')).map(({ date }) => date);
}

async function openRentForm({ user }) {
  await user.press(getButton('Recurring expenses'));
  await user.press(getButton(/^Rent, Monthly/));
}

async function syncAfterRemoteWrites({ device }, writes) {
  device.apiClient.applyRemoteWrites(TEST_EMAIL, writes);
  await runAndFlush(() => device.setOnline(true));
}

it('adds each missed month end while offline on Home', async () => {
  const app = await renderWithRent({ initialRoute: 'Home' });

  await app.resumeAppAt('2026-04-30T09:00:00');

  expect(await listExpenseDates(app)).toEqual([
    '2026-01-31',
    '2026-02-28',
    '2026-03-31',
    '2026-04-30',
  ]);
});

it('adds the past occurrences of a new weekly expense', async () => {
  const app = await renderExpenses([], { initialRoute: 'AddExpense', now: '2027-01-14T12:00:00' });
  await app.user.paste(screen.getByLabelText('Amount'), '12');
  await app.user.press(screen.getByRole('radio', { name: 'Health' }));
  await app.user.press(getButton('Date, Today'));
  await pickDate('2027-01-05');

  await app.user.press(getButton('Repeat, Never'));
  await app.user.press(screen.getByRole('radio', { name: 'Weekly' }));
  await app.user.press(getButton('Save'));

  expect(await listExpenseDates(app)).toEqual(['2027-01-05', '2027-01-12']);
});

it('stores an occurrence once when two offline devices create it', async () => {
  const app = await renderWithRent();
  await app.resumeAppAt('2026-02-28T09:00:00');

  await syncAfterRemoteWrites(app, buildRecurringExpenseWrites('rent', RENT, '2026-02-28'));

  expect(await listExpenseDates(app)).toEqual(['2026-01-31', '2026-02-28']);
});

it('drops an occurrence that another device created and deleted', async () => {
  const app = await renderWithRent();
  await app.resumeAppAt('2026-02-28T09:00:00');

  await syncAfterRemoteWrites(app, [
    ...buildRecurringExpenseWrites('rent', RENT, '2026-02-28'),
    buildRemoveWrite('expenses', 'rent_2026-02-28'),
  ]);

  expect(await listExpenseDates(app)).toEqual(['2026-01-31']);
});

it('adds nothing for a recurring expense that another device stopped meanwhile', async () => {
  const app = await renderWithRent({ now: '2026-02-27T23:59:59.900' });
  await syncAfterRemoteWrites(app, []);
  app.device.apiClient.applyRemoteWrites(TEST_EMAIL, [
    buildRemoveWrite('recurringExpenses', 'rent'),
  ]);

  await advanceTime(100);

  expect(await listExpenseDates(app)).toEqual(['2026-01-31']);
});

it('keeps a deleted occurrence deleted', async () => {
  const app = await renderWithRent();

  await app.user.press(getButton('Delete Rent, $500.00'));
  await app.resumeAppAt('2026-02-28T09:00:00');

  expect(await listExpenseDates(app)).toEqual(['2026-02-28']);
});

it('keeps an occurrence on the date that it was moved to', async () => {
  const app = await renderWithRent();
  await app.user.press(getButton('Edit Rent, $500.00'));

  await app.user.press(getButton('Date, Today'));
  await pickDate('2026-01-29');
  await app.user.press(getButton('Save'));
  await app.resumeAppAt('2026-02-28T09:00:00');

  expect(await listExpenseDates(app)).toEqual(['2026-01-29', '2026-02-28']);
});

it('applies a new amount to later occurrences, on the same days', async () => {
  const app = await renderWithRent();
  await openRentForm(app);

  await app.user.paste(screen.getByLabelText('Amount'), '550');
  await app.user.press(getButton('Save'));
  await app.resumeAppAt('2026-03-31T09:00:00');

  expect(await app.queryRecords('expenses')).toMatchObject([
    { date: '2026-01-31', amountMinor: 50_000 },
    { date: '2026-02-28', amountMinor: 55_000 },
    { date: '2026-03-31', amountMinor: 55_000 },
  ]);
});

it('applies a new frequency from the next date', async () => {
  const app = await renderWithRent();
  await openRentForm(app);

  await app.user.press(getButton('Repeat, Monthly'));
  await app.user.press(screen.getByRole('radio', { name: 'Weekly' }));
  await app.user.press(getButton('Save'));
  await app.resumeAppAt('2026-03-07T09:00:00');

  expect(await listExpenseDates(app)).toEqual(['2026-01-31', '2026-02-28', '2026-03-07']);
});

it('keeps only the recorded occurrences after it is stopped', async () => {
  const app = await renderWithRent();
  await openRentForm(app);

  await app.user.press(getButton('Delete'));
  await app.user.press(getButton('Stop'));
  await app.resumeAppAt('2026-03-31T09:00:00');

  expect(await listExpenseDates(app)).toEqual(['2026-01-31']);
});
