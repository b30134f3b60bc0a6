import { buildSetWrite } from '@all-one/sync/store';
import { screen } from '@testing-library/react-native';
import { generateHistory } from '../../../../../dev/sample-data/generate-history';
import { getButton } from '../../../test/interactions';
import { advanceTime, DEFAULT_NOW, renderApp } from '../../../test/render-app';

function buildExpense(date, amountMinor, currency = 'USD') {
  return buildSetWrite('expenses', `${date}-${currency}`, {
    date,
    amountMinor,
    currency,
    category: 'food',
  });
}

function renderInsights(options = {}) {
  return renderApp({ initialRoute: 'Insights', ...options });
}

describe('the review', () => {
  it('compares Monday to Thursday with the same days of the week before', async () => {
    const records = [
      buildExpense('2027-01-07', 2000),
      buildExpense('2027-01-08', 9900),
      buildExpense('2027-01-14', 1500),
    ];

    await renderInsights({ now: '2027-01-14T12:00:00', records });

    expect(getButton('Spent: $15.00, down 25%, Was $20.00')).toBeOnTheScreen();
  });

  it('has one row per currency', async () => {
    await renderInsights({
      records: [buildExpense('2027-01-14', 1500, 'USD'), buildExpense('2027-01-14', 900, 'JPY')],
    });

    expect(screen.getAllByRole('button', { name: /^Spent/ })).toHaveLength(2);
  });

  it('omits a hidden tracker', async () => {
    await renderInsights({
      records: [buildExpense('2027-01-14', 1500)],
      profile: { hiddenTrackers: ['expenses'] },
    });

    expect(screen.getByText('Nothing to review yet')).toBeOnTheScreen();
  });

  it("lists only that day's entries in the day view", async () => {
    const { user } = await renderInsights({
      records: [buildExpense('2027-01-13', 700), buildExpense('2027-01-14', 1500)],
    });

    await user.press(screen.getByRole('tab', { name: 'Day' }));

    expect(getButton(/Expenses · Food/)).toHaveTextContent(/\$15\.00/);
  });
});

describe('the patterns', () => {
  it('name what to keep logging in a new account', async () => {
    await renderInsights();

    await advanceTime(1000);

    expect(screen.getByText('Mood with Workouts: 0 of 50 days so far')).toBeOnTheScreen();
  });

  it("appear after the review, with the sample data's link between workouts and mood", async () => {
    const sentence =
      /^Your mood was good or great on \d+% of workout days, and on \d+% of other days\.$/;
    await renderInsights({
      records: generateHistory({ now: new Date(DEFAULT_NOW), yearCount: 1, seed: 1 }),
    });
    expect(screen.getByText('Steps a day')).toBeOnTheScreen();
    expect(screen.queryByText(sentence)).toBeNull();

    await advanceTime(1000);

    expect(screen.getByText(sentence)).toBeOnTheScreen();
  });
});
