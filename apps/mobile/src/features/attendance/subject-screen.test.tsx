import { screen } from '@testing-library/react-native';
import { getButton, pickDate, pickTime } from '../../../test/interactions';
import { renderOffline } from '../../../test/render-app';
import {
  buildAssignment,
  buildMarks,
  buildSlot,
  buildSubject,
} from '../../../test/student-fixtures';

async function openSubject(records = [], subjectFields = {}) {
  const app = await renderOffline('Attendance', [buildSubject(subjectFields), ...records]);
  await app.user.press(getButton(/^Physics, /));
  return app;
}

describe('history', () => {
  it('edits the status of a mark', async () => {
    const { user } = await openSubject(
      buildMarks({ date: '2027-01-13', presentCount: 0, totalCount: 1 }),
    );
    await user.press(getButton('Edit Yesterday, Absent'));

    await user.press(screen.getByRole('radio', { name: 'Present' }));
    await user.press(getButton('Save'));

    expect(screen.getByText(/^1 of 1 attended/)).toBeOnTheScreen();
  });

  it('deletes a mark', async () => {
    const { user } = await openSubject(
      buildMarks({ date: '2027-01-13', presentCount: 0, totalCount: 1 }),
    );

    await user.press(getButton('Delete Yesterday, Absent'));

    expect(screen.getByText('Nothing marked yet')).toBeOnTheScreen();
  });

  it('logs a class on a past date', async () => {
    const { user } = await openSubject();
    await user.press(getButton('Log a class'));

    await user.press(getButton('Date, Today'));
    await pickDate('2027-01-13');
    await user.press(getButton('Save'));

    expect(getButton('Edit Yesterday, Present')).toBeOnTheScreen();
  });

  it('rejects a date within the starting counts', async () => {
    const { user } = await openSubject([], {
      startingCounts: { asOfDate: '2027-01-14', presentCount: 1, totalCount: 1 },
    });

    await user.press(getButton('Log a class'));

    expect(screen.getByText(/This day is already in your starting counts/)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });
});

describe('weekly timetable', () => {
  it('adds a slot on each selected weekday', async () => {
    const { user } = await openSubject();
    await user.press(getButton('Add a weekly class'));

    await user.press(screen.getByRole('checkbox', { name: 'Monday' }));
    await user.press(screen.getByRole('checkbox', { name: 'Friday' }));
    await user.paste(screen.getByLabelText('Classes it counts as'), '2');
    await user.press(getButton('Save'));

    expect(getButton(/^Monday, 09:00–10:00 · counts as 2/)).toBeOnTheScreen();
    expect(getButton(/^Friday, 09:00–10:00 · counts as 2/)).toBeOnTheScreen();
  });

  it('applies a changed time from today and keeps the earlier weeks', async () => {
    const { user, queryRecords } = await openSubject([buildSlot({ startDate: '2027-01-01' })]);
    await user.press(getButton(/^Thursday/));

    await user.press(getButton('Starts, 09:00'));
    await pickTime('14:00');
    await user.press(getButton('Save'));

    expect(await queryRecords('timetableSlots')).toMatchObject([
      { startTime: '09:00', endTime: '10:00', endDate: '2027-01-13' },
      { startTime: '14:00', endTime: '15:00', startDate: '2027-01-14' },
    ]);
  });

  it('applies a changed weekday from the selected date', async () => {
    const { user, queryRecords } = await openSubject([
      buildSlot({ weekday: 4, startDate: '2027-01-01' }),
    ]);
    await user.press(getButton(/^Thursday/));

    await user.press(screen.getByRole('radio', { name: 'Monday' }));
    await user.press(getButton('Change applies from, Today'));
    await pickDate('2027-02-01');
    await user.press(getButton('Save'));

    expect(await queryRecords('timetableSlots')).toMatchObject([
      { weekday: 4, endDate: '2027-01-31' },
      { weekday: 1, startDate: '2027-02-01' },
    ]);
  });

  it('rejects an end time before the start time', async () => {
    const { user } = await openSubject([buildSlot({ startTime: '09:00' })]);
    await user.press(getButton(/^Thursday/));

    await user.press(getButton('Ends, 10:00'));
    await pickTime('08:00');

    expect(screen.getByText('Pick a time after the start')).toBeOnTheScreen();
  });
});

it('deletes a subject with its slots and marks, and keeps its assignments', async () => {
  const { user, queryRecords } = await openSubject([
    buildSlot(),
    ...buildMarks({ presentCount: 1, totalCount: 2 }),
    buildAssignment({ subjectId: 'physics' }),
  ]);

  await user.press(getButton('More actions'));
  await user.press(getButton('Delete subject'));
  await user.press(getButton('Delete'));

  expect(screen.getByText('No subjects yet')).toBeOnTheScreen();
  expect(await queryRecords('timetableSlots')).toEqual([]);
  expect(await queryRecords('attendanceMarks')).toEqual([]);
  expect(await queryRecords('assignments')).toHaveLength(1);
});

it('restores an archived subject', async () => {
  const { user } = await renderOffline('Attendance', [
    buildSubject({ archivedDate: '2026-12-20' }),
  ]);
  await user.press(getButton('Archived subjects'));
  await user.press(getButton('Physics'));

  await user.press(getButton('Restore Physics'));

  expect(getButton('Present, Physics')).toBeOnTheScreen();
});
