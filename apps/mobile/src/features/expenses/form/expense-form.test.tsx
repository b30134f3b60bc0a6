import { buildUpdateWrite } from '@all-one/sync/store';
import { screen } from '@testing-library/react-native';
import { buildBudget, buildExpense, renderExpenses } from '../../../../test/expense-records';
import { getButton, getRadio } from '../../../../test/interactions';
import { advanceTime, runAndFlush, TEST_EMAIL } from '../../../../test/render-app';

function openForm(records, options) {
  return renderExpenses(records, { initialRoute: 'AddExpense', ...options });
}

async function enterFoodAmount(user, text) {
  await user.paste(screen.getByLabelText('Amount'), text);
  await user.press(getRadio('Food'));
}

async function enterNote(user, text) {
  await user.paste(screen.getByLabelText('Note'), text);
  await advanceTime(250);
}

it.each([
  { languageTag: 'nl-BE', currency: 'EUR', text: '2,55', amountMinor: 255 },
  { languageTag: 'nl-BE', currency: 'EUR', text: '2.55', amountMinor: 255 },
  { languageTag: 'en-US', currency: 'USD', text: '9.95', amountMinor: 995 },
  { languageTag: 'en-US', currency: 'JPY', text: '1,000', amountMinor: 1000 },
])(
  'stores $text in $languageTag as $amountMinor minor units of $currency',
  async ({ languageTag, currency, text, amountMinor }) => {
    const { user, queryRecords } = await openForm([], { locale: { languageTag, currency } });

    await enterFoodAmount(user, text);
    await user.press(getButton('Save'));

    expect(await queryRecords('expenses')).toMatchObject([{ amountMinor, currency }]);
  },
);

it.each([
  { text: '0', message: 'Enter more than 0' },
  { text: '1e3', message: 'Enter an amount' },
])('rejects the amount $text', async ({ text, message }) => {
  const { user } = await openForm();

  await enterFoodAmount(user, text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

it('validates the amount again when the currency changes', async () => {
  const { user } = await openForm();
  await enterFoodAmount(user, '2.50');

  await user.press(getButton('Currency, USD'));
  await user.paste(screen.getByLabelText('Search currencies'), 'JPY');
  await user.press(getRadio(/JPY/));

  expect(screen.getByText('Enter a whole number')).toBeOnTheScreen();
});

it('shows what the amount leaves of the budget', async () => {
  const { user } = await openForm([buildBudget(10_000), buildExpense(2000)]);

  await enterFoodAmount(user, '12.50');

  expect(screen.getByText('Leaves $67.50 of January’s budget')).toBeOnTheScreen();
});

it('starts on the past day that the list shows', async () => {
  const { user } = await renderExpenses();
  await user.press(screen.getByRole('tab', { name: 'Day' }));
  await user.press(getButton('Previous day'));

  await user.press(getButton('Add expense'));

  expect(getButton('Date, Yesterday')).toBeOnTheScreen();
});

it("keeps an edited amount in its own currency after another device's currency change", async () => {
  const expense = buildExpense(1200);
  const { user, device, queryRecords } = await renderExpenses([expense]);
  device.apiClient.applyRemoteWrites(TEST_EMAIL, [
    buildUpdateWrite('expenses', expense.id, { amountMinor: 12, currency: 'JPY' }),
  ]);
  await user.press(getButton(/^Edit Food/));

  await enterFoodAmount(user, '15');
  await user.press(getButton('Save'));
  await runAndFlush(() => device.setOnline(true));

  expect(await queryRecords('expenses')).toMatchObject([{ amountMinor: 1500, currency: 'USD' }]);
});

describe('a note used before', () => {
  const records = [buildExpense(900, { note: 'Taxi', category: 'transport', date: '2024-05-01' })];

  it('selects its category', async () => {
    const { user } = await openForm(records);

    await enterNote(user, 'taxi');

    expect(getRadio('Transport')).toBeChecked();
  });

  it('keeps a category that the user chose', async () => {
    const { user } = await openForm(records);
    await user.press(getRadio('Fun'));

    await enterNote(user, 'taxi');

    expect(getRadio('Fun')).toBeChecked();
  });

  it('is completed from its first letters', async () => {
    const { user } = await openForm(records);
    await enterNote(user, 'ta');

    await user.press(getButton('Taxi · Transport'));

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Taxi');
  });
});
