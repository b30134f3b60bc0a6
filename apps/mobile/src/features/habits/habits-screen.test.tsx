import { fireEvent, screen } from '@testing-library/react-native';
import { getButton, getCheckbox, getRadio } from '../../../test/interactions';
import { advanceTime, renderOffline, runAndFlush } from '../../../test/render-app';
import { buildHabit } from '../../../test/habit-records';

// Offline, on Thursday 2027-01-14 unless `now` is given.
function renderHabits(records, options) {
  return renderOffline('Habits', records, options);
}

describe('checks', () => {
  it('keeps an offline check across a restart', async () => {
    const { user, restartApp } = await renderHabits(buildHabit('Read'));

    await user.press(getCheckbox(/Read, Today/));
    await restartApp();

    expect(getCheckbox(/Read, Today/)).toBeChecked();
  });

  it('lowers the best streak when a check is removed', async () => {
    const { user } = await renderHabits(
      buildHabit('Read', { checkedDates: ['2027-01-13', '2027-01-14'] }),
    );

    await user.press(getCheckbox(/Read, Today/));

    expect(getButton('Read, streak 1 day, best 1 day')).toBeOnTheScreen();
  });

  it('checks a day of the previous week', async () => {
    const { user, queryRecords } = await renderHabits(buildHabit('Read'));
    await user.press(getButton('Previous week'));

    await user.press(getCheckbox('Read, Sun, Jan 10, missed'));

    expect(await queryRecords('habitChecks')).toMatchObject([{ id: 'Read_2027-01-10' }]);
  });

  it('keeps the streak across a day skipped by long press', async () => {
    const { user } = await renderHabits(
      buildHabit('Read', { checkedDates: ['2027-01-12', '2027-01-14'] }),
    );

    await user.longPress(getCheckbox(/Read, Yesterday/));
    await user.press(getButton('Skip this day'));

    expect(getButton(/Read, streak 2 days/)).toBeOnTheScreen();
  });

  it('shows today unchecked with a streak of 1 after midnight', async () => {
    const { user } = await renderHabits(buildHabit('Read'), { now: '2027-01-14T23:58:00' });
    await user.press(getCheckbox(/Read, Today/));

    await advanceTime(3 * 60_000);

    expect(getCheckbox(/Read, Today/)).not.toBeChecked();
    expect(getButton(/Read, streak 1 day/)).toBeOnTheScreen();
  });

  it('shows today unchecked on returning from the background after midnight', async () => {
    const { resumeAppAt } = await renderHabits(
      buildHabit('Read', { checkedDates: ['2027-01-14'] }),
    );

    await resumeAppAt('2027-01-15T00:01:00');

    expect(getCheckbox(/Read, Today/)).not.toBeChecked();
    expect(getButton(/Read, streak 1 day/)).toBeOnTheScreen();
  });

  it.each([
    { comparison: 'atLeast', text: '1,5', expected: '1.5 cups, not done' },
    { comparison: 'atLeast', text: '2', expected: '2 cups, done' },
    { comparison: 'atMost', text: '0', expected: '0 cups, done' },
    { comparison: 'atMost', text: '1', expected: '1 cup, done' },
    { comparison: 'atMost', text: '3', expected: '3 cups, missed' },
  ])('shows "$expected" for a target of $comparison 2', async ({ comparison, text, expected }) => {
    const { user } = await renderHabits(
      buildHabit('Tea', { target: { comparison, amount: 2, unit: 'cups' } }),
    );
    await user.press(getButton(/Tea, Today/));

    await user.paste(screen.getByLabelText('Amount'), text);
    await user.press(getButton('Save'));

    expect(getButton(`Tea, Today, ${expected}`)).toBeOnTheScreen();
  });

  it.each([
    { weekStart: 1, expected: '1 of 7' },
    { weekStart: 0, expected: '2 of 7' },
  ])(
    'shows $expected in every view when weekStart is $weekStart',
    async ({ weekStart, expected }) => {
      const { user } = await renderHabits(
        buildHabit('Read', { checkedDates: ['2026-03-01', '2026-03-02'] }),
        { now: '2026-03-02T12:00:00', profile: { weekStart } },
      );
      expect(screen.getByLabelText(`${expected} done this week`)).toBeOnTheScreen();
      expect(screen.getByText(`${expected} days`)).toBeOnTheScreen();

      await user.press(getButton(/Read, streak/));

      expect(screen.getByLabelText(`${expected} this week`)).toBeOnTheScreen();
    },
  );

  it("counts only today's habits on the Home tile", async () => {
    const records = [
      ...buildHabit('Read', { checkedDates: ['2027-01-14'] }),
      ...buildHabit('Walk'),
      ...buildHabit('Bake', { schedule: { weekdays: [0] } }),
    ];

    await renderHabits(records, { initialRoute: 'Home' });

    expect(getButton('Habits: 1 of 2 done, 1 left today')).toBeOnTheScreen();
  });
});

describe('the first content', () => {
  /** Only the queries that the opened screen starts on mount are answered. */
  async function openWithInitialQueries({ getSession }, button) {
    fireEvent.press(button);
    jest.spyOn(getSession().dataStore, 'subscribe').mockReturnValue(() => undefined);
    await runAndFlush();
  }

  it('includes the Today card of the list', async () => {
    const app = await renderHabits(buildHabit('Read', { checkedDates: ['2027-01-14'] }), {
      initialRoute: 'Home',
    });

    await openWithInitialQueries(app, getButton(/^Habits:/));

    expect(screen.getByLabelText('1 of 7 done this week')).toBeOnTheScreen();
  });

  it('includes the calendar of the detail screen', async () => {
    const app = await renderHabits(buildHabit('Read', { checkedDates: ['2027-01-13'] }));

    await openWithInitialQueries(app, getButton(/Read, streak/));

    expect(getButton('Yesterday, done')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  async function startNewHabit(name) {
    const app = await renderHabits();
    await app.user.press(getButton('New habit'));
    await app.user.paste(screen.getByLabelText('Name'), name);
    return app;
  }

  it('trims the name', async () => {
    const { user, queryRecords } = await startNewHabit(' Run ');

    await user.press(getButton('Save'));

    expect(await queryRecords('habits')).toMatchObject([{ name: 'Run' }]);
  });

  it('saves chosen weekdays', async () => {
    const { user } = await startNewHabit('Run');

    await user.press(getRadio('Chosen days'));
    await user.press(getCheckbox('Wednesday'));
    await user.press(getCheckbox('Sunday'));
    await user.press(getButton('Save'));

    expect(screen.getByText('Mon, Fri, Sun')).toBeOnTheScreen();
  });

  it('requires at least one chosen weekday', async () => {
    const { user } = await startNewHabit('Run');

    await user.press(getRadio('Chosen days'));
    await user.press(getCheckbox('Monday'));
    await user.press(getCheckbox('Wednesday'));
    await user.press(getCheckbox('Friday'));

    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('saves a weekly schedule, whose streak is in weeks', async () => {
    const { user } = await startNewHabit('Run');
    await user.press(getRadio('Times a week'));
    await user.press(getRadio('1'));
    await user.press(getButton('Save'));

    await user.press(getCheckbox(/Run, Today/));

    expect(getButton('Run, streak 1 week, best 1 week')).toBeOnTheScreen();
  });

  it('saves a target with its unit', async () => {
    const { user } = await startNewHabit('Run');

    await user.press(getRadio('At least'));
    await user.paste(screen.getByLabelText('Amount'), '2,5');
    await user.paste(screen.getByLabelText('Unit'), 'km ');
    await user.press(getButton('Save'));

    expect(screen.getByText('Daily · At least 2.5 km')).toBeOnTheScreen();
  });

  it('keeps the schedule of past days after two changes in one day', async () => {
    const { user } = await renderHabits(
      buildHabit('Run', {
        schedule: { weekdays: [1] },
        checkedDates: ['2027-01-04', '2027-01-11'],
      }),
    );
    await user.press(getButton(/Run, streak/));

    await user.press(getButton('Edit habit'));
    await user.press(getRadio('Weekdays'));
    await user.press(getButton('Save'));
    await user.press(getButton('Edit habit'));
    await user.press(getRadio('Daily'));
    await user.press(getButton('Save'));

    expect(screen.getByText('Daily')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 days best streak')).toBeOnTheScreen();
  });
});

describe('the detail screen', () => {
  async function openDetail(fields) {
    const app = await renderHabits(buildHabit('Read', fields));
    await app.user.press(getButton(/Read, streak/));
    return app;
  }

  it('checks a day on an older page of the calendar', async () => {
    const { user } = await openDetail();
    await user.press(getButton('Previous weeks'));

    await user.press(getButton('Nov 24, 2026, missed'));
    await user.press(getButton('Mark done'));

    expect(getButton('Nov 24, 2026, done')).toBeOnTheScreen();
  });

  it('raises the strength with the first check', async () => {
    const { user } = await openDetail();

    await user.press(getButton('Mark done today'));

    expect(screen.getByLabelText('5% strength')).toBeOnTheScreen();
  });

  it('charts completion by weekday', async () => {
    await openDetail({ startDate: '2027-01-04', checkedDates: ['2027-01-04'] });

    expect(
      screen.getByRole('img', { name: 'Completion by weekday. Monday: 50%' }),
    ).toBeOnTheScreen();
  });

  it('deletes the habit with its checks after confirmation', async () => {
    const { user, queryRecords } = await openDetail({ checkedDates: ['2027-01-04'] });

    await user.press(getButton('More actions'));
    await user.press(getButton('Delete habit'));
    await user.press(getButton('Delete'));

    expect(screen.getByText('No habits yet')).toBeOnTheScreen();
    expect(await queryRecords('habitChecks')).toEqual([]);
  });
});

describe('organizing', () => {
  it('moves the second habit to the top', async () => {
    const { user } = await renderHabits([
      ...buildHabit('Read'),
      ...buildHabit('Walk', { sortIndex: 1 }),
    ]);
    await user.press(getButton('Reorder or restore habits'));

    await user.press(getButton('Move Walk up'));

    expect(getButton('Move Walk up')).toBeDisabled();
    expect(getButton('Move Read down')).toBeDisabled();
  });

  it('keeps the streak across the days that a habit was archived', async () => {
    const { user, resumeAppAt } = await renderHabits(
      buildHabit('Read', { checkedDates: ['2027-01-13'] }),
    );
    await user.press(getButton('Reorder or restore habits'));

    await user.press(getButton('Archive Read'));
    await resumeAppAt('2027-02-01T09:00:00');
    await user.press(getButton('Restore Read'));
    await user.press(getButton('Back'));

    expect(getButton(/Read, streak 1 day/)).toBeOnTheScreen();
  });

  it('hides an archived habit from the list', async () => {
    await renderHabits(buildHabit('Read', { isArchived: true }));

    expect(screen.getByText('All habits are archived')).toBeOnTheScreen();
  });
});
