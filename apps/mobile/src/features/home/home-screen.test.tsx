import { buildSetWrite } from '@all-one/sync/store';
import { screen } from '@testing-library/react-native';
import { buildHabit } from '../../../test/habit-records';
import { getButton } from '../../../test/interactions';
import { advanceTime, renderApp, runAndFlush, TEST_EMAIL } from '../../../test/render-app';
import { buildAssignment, buildSlot, buildSubject } from '../../../test/student-fixtures';
import { setSwitch } from '../../../test/switches';

const DUE_RECORDS = [buildSubject(), buildSlot(), buildAssignment(), ...buildHabit('Read')];

function listTileTitles() {
  return screen
    .queryAllByRole('button', { name: /^\w+: / })
    .map(({ props }) => (props.accessibilityLabel ?? props['aria-label']).split(':')[0]);
}

describe('tiles', () => {
  it.each([
    ['Fitness', ['Workouts', 'Steps', 'Water', 'Goals']],
    ['Money', ['Expenses', 'Goals']],
    ['Student', ['Attendance', 'Assignments', 'Goals']],
    ['Wellbeing', ['Habits', 'Water', 'Mood']],
  ])('shows the trackers of the %s chip', async (chip, expected) => {
    const { user } = await renderApp();

    await user.press(screen.getByLabelText(chip));

    expect(listTileTitles()).toEqual(expected);
  });

  it('opens the tracker of a pressed tile', async () => {
    const { user } = await renderApp();

    await user.press(getButton(/^Habits: /));

    expect(screen.getByRole('heading', { name: 'Habits' })).toBeOnTheScreen();
  });

  it('shows an entry that arrives from another device', async () => {
    const { device, getSession } = await renderApp();
    device.apiClient.applyRemoteWrites(TEST_EMAIL, [
      buildSetWrite('waterEntries', 'remote', {
        loggedAt: '2027-01-14T09:00:00.000Z',
        date: '2027-01-14',
        volumeMl: 400,
      }),
    ]);

    await runAndFlush(() => getSession().syncNow());

    expect(getButton('Water: 400 ml, of 2,000 ml')).toBeOnTheScreen();
  });

  it('starts a new day at midnight', async () => {
    const { user } = await renderApp({ now: '2027-01-14T23:59:00' });
    await user.press(getButton('Add 250 ml of water'));

    await advanceTime(60_000);

    expect(getButton('Water: 0 ml, of 2,000 ml')).toBeOnTheScreen();
  });
});

describe.each([
  ['water', 'button', 'Add 250 ml of water', 'waterEntries', { volumeMl: 250 }],
  ['a mood', 'button', 'Good', 'moodEntries', { mood: 'good' }],
  ['a habit', 'checkbox', 'Read', 'habitChecks', { date: '2027-01-14' }],
  ['a class', 'button', 'Present, Physics at 09:00', 'attendanceMarks', { status: 'present' }],
  ['an absence', 'button', 'Absent, Physics at 09:00', 'attendanceMarks', { status: 'absent' }],
  ['an assignment', 'checkbox', 'Essay', 'assignments', { doneDate: '2027-01-14' }],
])('logging %s', (_, role, name, collection, where) => {
  it('takes one tap', async () => {
    const { user, queryRecords } = await renderApp({ records: DUE_RECORDS });

    await user.press(screen.getByRole(role, { name }));

    expect(await queryRecords(collection, { where })).toHaveLength(1);
  });

  it('can be undone', async () => {
    const { user, queryRecords } = await renderApp({ records: DUE_RECORDS });
    await user.press(screen.getByRole(role, { name }));

    await user.press(getButton('Undo'));

    expect(await queryRecords(collection, { where })).toEqual([]);
  });
});

describe('Up next', () => {
  it('follows the bundle chip', async () => {
    const { user } = await renderApp({ records: DUE_RECORDS });

    await user.press(screen.getByLabelText('Wellbeing'));

    expect(screen.getByText('Read')).toBeOnTheScreen();
    expect(screen.queryByText('Physics')).not.toBeOnTheScreen();
  });

  it('disappears when its last item is done', async () => {
    const { user } = await renderApp({ records: buildHabit('Read') });

    await user.press(screen.getByRole('checkbox', { name: 'Read' }));

    expect(screen.queryByText('Up next')).not.toBeOnTheScreen();
  });

  it('counts the items beyond the first three', async () => {
    await renderApp({ records: [...DUE_RECORDS, ...buildHabit('Run'), ...buildHabit('Stretch')] });

    expect(screen.getByText('2 more')).toBeOnTheScreen();
  });
});

describe('hidden trackers', () => {
  it('removes the tile and the Up next items of a tracker that is switched off', async () => {
    const { user } = await renderApp({ records: DUE_RECORDS });
    await user.press(getButton('Choose trackers'));

    await setSwitch('Habits', false);
    await user.press(getButton('Close'));

    expect(listTileTitles()).toHaveLength(8);
    expect(screen.queryByText('Read')).not.toBeOnTheScreen();
  });

  it('omits a chip whose trackers are all hidden', async () => {
    await renderApp({ profile: { hiddenTrackers: ['expenses', 'goals'] } });

    expect(screen.queryByLabelText('Money')).not.toBeOnTheScreen();
  });
});
