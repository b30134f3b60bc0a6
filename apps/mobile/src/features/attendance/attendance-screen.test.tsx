import { buildSetWrite } from '@all-one/sync/store';
import { fireEvent, screen } from '@testing-library/react-native';
import { getButton, pickDate } from '../../../test/interactions';
import { renderOffline, runAndFlush } from '../../../test/render-app';
import { buildMarks, buildSubject } from '../../../test/student-fixtures';

describe('subject card', () => {
  it.each([
    [0, 0, 75, 'No classes yet'],
    [3, 3, 75, 'You can skip 1 class'],
    [29, 50, 58, 'On target, but you can’t skip the next class'],
    [149, 199, 75, 'Attend the next class to reach 75%'],
    [9, 10, 100, 'Cannot reach 100%'],
  ])(
    'describes %i of %i at %i percent as "%s"',
    async (presentCount, totalCount, requiredPercent, expected) => {
      await renderOffline('Attendance', [
        buildSubject({ requiredPercent }),
        ...buildMarks({ presentCount, totalCount }),
      ]);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('removes a mark on Undo', async () => {
    const { user } = await renderOffline('Attendance', [buildSubject()]);
    await user.press(getButton('Absent, Physics'));

    await user.press(getButton('Undo'));

    expect(screen.getByText('No classes yet')).toBeOnTheScreen();
  });

  it('does not re-render when another subject is marked', async () => {
    const { user } = await renderOffline('Attendance', [
      buildSubject({ name: 'Physics' }),
      buildSetWrite('subjects', 'biology', { name: 'Biology', requiredPercent: 75 }),
    ]);
    const initialProps = screen.getByText('Biology').props;

    await user.press(getButton('Present, Physics'));

    expect(screen.getByText('Biology').props).toBe(initialProps);
  });

  it('archives a subject whose term has ended', async () => {
    const { user } = await renderOffline('Attendance', [
      buildSubject({ termEndDate: '2027-01-13' }),
    ]);

    await user.press(getButton('Archive Physics'));

    expect(screen.queryByText('Physics')).not.toBeOnTheScreen();
    expect(getButton('Archived subjects')).toBeOnTheScreen();
  });
});

it('says so when every subject is archived', async () => {
  await renderOffline('Attendance', [buildSubject({ archivedDate: '2027-01-13' })]);

  expect(screen.getByText('All subjects are archived')).toBeOnTheScreen();
});

describe('subject form', () => {
  async function openSubjectForm() {
    const { user } = await renderOffline('Attendance');
    await user.press(getButton('New subject'));
    await user.paste(screen.getByLabelText('Subject name'), 'Physics');
    return user;
  }

  function setStartingCountsSwitch(isOn) {
    return runAndFlush(() =>
      fireEvent(screen.getByLabelText('Starting counts'), 'valueChange', isOn),
    );
  }

  async function enterStartingCounts(user, presentCount, totalCount) {
    await setStartingCountsSwitch(true);
    await user.paste(screen.getByLabelText('Classes held'), totalCount);
    await user.paste(screen.getByLabelText('Classes attended'), presentCount);
  }

  it.each(['0', '101'])('rejects a required percent of %s', async (text) => {
    const user = await openSubjectForm();

    await user.paste(screen.getByLabelText('Required attendance'), text);

    expect(screen.getByText('Enter 1 to 100')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('adds new marks to the starting counts', async () => {
    const user = await openSubjectForm();
    await enterStartingCounts(user, '8', '9');
    await user.press(getButton('Save'));

    await user.press(getButton('Present, Physics'));

    expect(getButton(/^Physics, 90%, 9 of 10/)).toBeOnTheScreen();
  });

  it('rejects more classes attended than held', async () => {
    const user = await openSubjectForm();

    await enterStartingCounts(user, '10', '9');

    expect(screen.getByText('Enter at least as many as you attended')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('ignores invalid starting counts once they are switched off', async () => {
    const user = await openSubjectForm();
    await enterStartingCounts(user, '10', '9');

    await setStartingCountsSwitch(false);

    expect(getButton('Save')).toBeEnabled();
  });

  it('saves the term end date', async () => {
    const user = await openSubjectForm();

    await user.press(getButton('Term ends, Not set'));
    await pickDate('2027-01-08');
    await user.press(getButton('Save'));

    expect(screen.getByText('Term ended Jan 8, 2027')).toBeOnTheScreen();
  });
});

it.each([
  { unit: 'Day', expected: '100% attendance' },
  { unit: 'Week', expected: '50% attendance' },
  { unit: 'Month', expected: '75% attendance' },
])('shows $expected in the history by $unit', async ({ unit, expected }) => {
  const { user } = await renderOffline('Attendance', [
    buildSubject(),
    ...buildMarks({ date: '2027-01-14', presentCount: 1, totalCount: 1 }),
    ...buildMarks({ date: '2027-01-11', presentCount: 0, totalCount: 1 }),
    ...buildMarks({ date: '2027-01-04', presentCount: 2, totalCount: 2 }),
  ]);
  await user.press(getButton('Stats and history'));

  await user.press(screen.getByRole('tab', { name: unit }));

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

it('shows the percent and the subjects below target on the Home tile', async () => {
  await renderOffline('Home', [
    buildSubject({ requiredPercent: 75 }),
    ...buildMarks({ presentCount: 6, totalCount: 10 }),
  ]);

  expect(getButton('Attendance: 60%, 1 subject below target')).toBeOnTheScreen();
});
