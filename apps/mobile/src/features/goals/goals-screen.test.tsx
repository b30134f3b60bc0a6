import { buildSetWrite, buildUpdateWrite } from '@all-one/sync/store';
import { fireEvent, screen } from '@testing-library/react-native';
import { getButton, pickDate } from '../../../test/interactions';
import { renderApp, runAndFlush, TEST_EMAIL } from '../../../test/render-app';

const MONEY_FIELDS = { unit: 'money', currency: 'EUR', targetValue: 100_000 };

function renderGoal(fields = {}, options = {}) {
  const goal = {
    title: 'Books',
    category: 'learning',
    unit: 'count',
    startValue: 0,
    currentValue: 0,
    targetValue: 10,
    startDate: '2027-01-01',
    deadline: '2027-01-31',
    ...fields,
  };
  return renderApp({
    initialRoute: 'Goals',
    records: [buildSetWrite('goals', 'books', goal)],
    ...options,
  });
}

async function renderNewGoalForm() {
  const app = await renderApp({ initialRoute: 'Goals' });
  await app.user.press(getButton('New goal'));
  await app.user.paste(screen.getByLabelText('Title'), 'Books');
  return app;
}

describe('the list', () => {
  it.each([
    { deadline: '2027-01-15', expected: '1 day left' },
    { deadline: '2027-01-14', expected: 'Due today' },
    { deadline: '2027-01-13', expected: 'Expired Jan 13, 2027' },
  ])('shows "$expected" for deadline $deadline on 01-14', async ({ deadline, expected }) => {
    await renderGoal({ deadline }, { now: '2027-01-14T12:00:00' });

    expect(getButton(`Books, 0%, ${expected}`)).toBeOnTheScreen();
  });

  it('hides the goals of other categories', async () => {
    const { user } = await renderGoal({ category: 'learning' });

    await user.press(screen.getByRole('radio', { name: 'Career' }));

    expect(screen.getByText('No career goals yet')).toBeOnTheScreen();
  });
});

describe('progress', () => {
  it('adds one major unit to a money goal on +1', async () => {
    const { user, queryRecords } = await renderGoal(MONEY_FIELDS);

    await user.press(getButton('+1 for Books'));

    expect(await queryRecords('goals')).toMatchObject([{ currentValue: 100 }]);
  });

  it('appends a negative entry on Undo', async () => {
    const { user, queryRecords } = await renderGoal();
    await user.press(getButton('+5 for Books'));

    await user.press(getButton('Undo'));

    expect(await queryRecords('goalEntries')).toMatchObject([{ amount: 5 }, { amount: -5 }]);
    expect(await queryRecords('goals')).toMatchObject([{ currentValue: 0 }]);
  });

  it.each(['2,55', '2.55'])('reads the custom amount %s as EUR 2.55 in nl-BE', async (text) => {
    const { user, queryRecords } = await renderGoal(MONEY_FIELDS, {
      locale: { languageTag: 'nl-BE' },
    });
    await user.press(getButton('Custom amount for Books'));

    await user.type(screen.getByLabelText('Amount'), text);
    await user.press(getButton('Save'));

    expect(await queryRecords('goals')).toMatchObject([{ currentValue: 255 }]);
  });

  it('subtracts a correction on a past date', async () => {
    const { user, queryRecords } = await renderGoal({ ...MONEY_FIELDS, currentValue: 5000 });
    await user.press(getButton('Custom amount for Books'));

    await user.press(screen.getByRole('radio', { name: 'Subtract' }));
    await user.type(screen.getByLabelText('Amount'), '20');
    await user.press(getButton('Date, Today'));
    await pickDate('2027-01-10');
    await user.press(getButton('Save'));

    expect(await queryRecords('goalEntries')).toMatchObject([
      { amount: -2000, date: '2027-01-10' },
    ]);
  });

  it('lists an update in the history', async () => {
    const { user } = await renderGoal({ targetValue: 10 });
    await user.press(getButton('+5 for Books'));

    await user.press(getButton('Goal history'));

    expect(screen.getByText('+5 · 50% of the goal')).toBeOnTheScreen();
  });

  it('shows the gap to the straight line and the weekly amount in the detail', async () => {
    const { user } = await renderGoal(
      { startDate: '2027-01-01', deadline: '2027-01-28', currentValue: 4, targetValue: 28 },
      { now: '2027-01-15T12:00:00' },
    );

    await user.press(getButton(/^Books/));

    expect(screen.getByText('10 behind')).toBeOnTheScreen();
    expect(screen.getByLabelText('12 a week still needed')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('shows an error under the target when a later start value reaches it', async () => {
    const { user } = await renderNewGoalForm();

    await user.type(screen.getByLabelText('Target'), '10');
    await user.type(screen.getByLabelText('Start value'), '10');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter more than the start value, 10');
    expect(getButton('Save')).toBeDisabled();
  });

  it('saves once on a double tap', async () => {
    const { user, queryRecords } = await renderNewGoalForm();
    await user.type(screen.getByLabelText('Target'), '10');
    const saveButton = getButton('Save');

    await runAndFlush(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await queryRecords('goals')).toHaveLength(1);
  });

  it("keeps another device's edit to a field that was not changed here", async () => {
    const { user, device, getSession, queryRecords } = await renderGoal({ targetValue: 10 });
    await user.press(getButton(/^Books/));
    await user.press(getButton('Edit goal'));
    device.apiClient.applyRemoteWrites(TEST_EMAIL, [
      buildUpdateWrite('goals', 'books', { targetValue: 20 }),
    ]);
    await runAndFlush(() => getSession().syncNow());

    await user.paste(screen.getByLabelText('Title'), 'Novels');
    await user.press(getButton('Save'));

    expect(await queryRecords('goals')).toMatchObject([{ title: 'Novels', targetValue: 20 }]);
  });

  it('deletes a goal and its entries after confirmation', async () => {
    const { user, queryRecords } = await renderGoal();
    await user.press(getButton('+1 for Books'));
    await user.press(getButton(/^Books/));
    await user.press(getButton('Edit goal'));

    await user.press(getButton('Delete'));
    await user.press(getButton('Delete goal'));

    expect(screen.getByText('No goals yet')).toBeOnTheScreen();
    expect(await queryRecords('goalEntries')).toEqual([]);
  });
});
