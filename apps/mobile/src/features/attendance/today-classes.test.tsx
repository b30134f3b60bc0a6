import { screen } from '@testing-library/react-native';
import { getButton, getRadio, pickDate } from '../../../test/interactions';
import { advanceTime, renderOffline, runAndFlush, TEST_EMAIL } from '../../../test/render-app';
import {
  buildAssignment,
  buildMarks,
  buildSlot,
  buildSubject,
  TODAY_WEEKDAY,
  TOMORROW_WEEKDAY,
} from '../../../test/student-fixtures';
import { buildClassMarkWrite } from './attendance-writes';

function renderTimetable(slotFields, options) {
  return renderOffline('Attendance', [buildSubject(), buildSlot(slotFields)], options);
}

describe('marking a timetabled class', () => {
  it('counts once when marked from the list and from the card', async () => {
    const { user } = await renderTimetable({ weekday: TODAY_WEEKDAY });

    await user.press(getRadio('Absent, Physics, Today at 09:00'));
    await user.press(getButton('Present, Physics'));

    expect(screen.getByText(/^1 of 1 attended/)).toBeOnTheScreen();
  });

  it('counts once when another device marked it while this one was offline', async () => {
    const { user, device, getSession, queryRecords } = await renderTimetable({
      weekday: TODAY_WEEKDAY,
    });
    const timetabledClass = {
      id: 'physics_2027-01-14_09:00',
      subjectId: 'physics',
      date: '2027-01-14',
      startTime: '09:00',
      classCount: 1,
    };
    device.apiClient.applyRemoteWrites(TEST_EMAIL, [
      buildClassMarkWrite(timetabledClass, 'absent'),
    ]);
    await user.press(getButton('Present, Physics'));

    await runAndFlush(() => device.setOnline(true));
    await runAndFlush(() => getSession().syncNow());

    expect(await queryRecords('attendanceMarks')).toMatchObject([{ status: 'present' }]);
  });

  it('counts a lab as classCount classes', async () => {
    const { user } = await renderTimetable({ weekday: TODAY_WEEKDAY, classCount: 3 });

    await user.press(getButton('Present, Physics'));

    expect(screen.getByText(/^3 of 3 attended/)).toBeOnTheScreen();
  });

  it('stops counting a class once it is cancelled', async () => {
    const { user } = await renderTimetable({ weekday: TODAY_WEEKDAY });
    await user.press(getRadio(/^Absent/));

    await user.press(getRadio(/^No class/));

    expect(screen.getByText('No classes yet')).toBeOnTheScreen();
  });
});

describe('unmarked classes', () => {
  it('includes the class of the previous day after midnight', async () => {
    await renderTimetable({ weekday: TODAY_WEEKDAY }, { now: '2027-01-14T23:58:00' });

    await advanceTime(3 * 60_000);

    expect(getButton('1 past class to mark')).toBeOnTheScreen();
  });

  it('stores a mark on the date of its class', async () => {
    const { user, queryRecords } = await renderTimetable({ startDate: '2027-01-07' });
    await user.press(getButton('1 past class to mark'));

    await user.press(getRadio('Absent, Physics, Thu, Jan 7 at 09:00'));

    expect(await queryRecords('attendanceMarks')).toMatchObject([
      { date: '2027-01-07', status: 'absent' },
    ]);
  });

  it('marks all of them present', async () => {
    const { user } = await renderTimetable({ startDate: '2026-12-31' });
    await user.press(getButton('2 past classes to mark'));

    await user.press(getButton('Mark all present'));

    await user.press(getButton('Back'));
    expect(screen.getByText(/^2 of 2 attended/)).toBeOnTheScreen();
  });
});

it('lists no class within a holiday', async () => {
  const { user } = await renderTimetable({ weekday: TODAY_WEEKDAY, startDate: '2027-01-07' });
  await user.press(getButton('Holidays'));
  await user.press(getButton('New holiday'));

  await user.press(getButton('First day, Today'));
  await pickDate('2027-01-07');
  await user.press(getButton('Save'));

  await user.press(getButton('Back'));
  expect(screen.getByText('No classes today')).toBeOnTheScreen();
  expect(screen.queryByText(/past class/)).not.toBeOnTheScreen();
});

it.each([
  { presentCount: 9, expected: '4 classes left this term: skip up to 2' },
  { presentCount: 6, expected: 'Cannot reach 75% this term: 71% at best' },
])(
  'forecasts the term from $presentCount of 10 with 4 classes left',
  async ({ presentCount, expected }) => {
    await renderOffline('Attendance', [
      buildSubject({ termEndDate: '2027-02-04' }),
      buildSlot({ weekday: TODAY_WEEKDAY }),
      ...buildMarks({ presentCount, totalCount: 10 }),
    ]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

describe('skip forecast', () => {
  it.each([
    { presentCount: 9, answer: 'Yes, you stay on target', expected: '81%' },
    { presentCount: 8, answer: 'No, 1 subject would be below target', expected: '72%' },
  ])('answers "$answer" at $presentCount of 10', async ({ presentCount, answer, expected }) => {
    const { user } = await renderOffline('Attendance', [
      buildSubject({ requiredPercent: 75 }),
      buildSlot({ weekday: TOMORROW_WEEKDAY }),
      ...buildMarks({ presentCount, totalCount: 10 }),
    ]);

    await user.press(getButton(`Can I skip tomorrow?, ${answer}`));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('lists only the unfinished assignments due that day', async () => {
    const { user } = await renderOffline('Attendance', [
      buildSubject(),
      buildSlot(),
      buildAssignment({ title: 'Essay 1', dueDate: '2027-01-15' }),
      buildAssignment({ title: 'Essay 2', dueDate: '2027-01-15', doneDate: '2027-01-13' }),
      buildAssignment({ title: 'Essay 3', dueDate: '2027-01-16' }),
    ]);

    await user.press(getButton(/^Can I skip tomorrow/));

    expect(screen.getByText(/^Essay/)).toHaveTextContent('Essay 1');
  });

  it('omits a class that is cancelled in advance', async () => {
    const { user } = await renderTimetable({ weekday: TOMORROW_WEEKDAY });
    await user.press(getButton('Timetable'));

    await user.press(getRadio('No class, Physics, Tomorrow at 09:00'));

    await user.press(getButton('Back'));
    expect(screen.getByText('No classes to skip')).toBeOnTheScreen();
  });
});
