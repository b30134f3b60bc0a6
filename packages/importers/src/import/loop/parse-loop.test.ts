import { expect, it } from 'vitest';
import { buildZip, findQuestion, listData, parseBytes } from '../../../test/parse-text';

const HEADER =
  'Position,Name,Type,FrequencyNumerator,FrequencyDenominator,Unit,Target Type,Target Value,Archived?';
const OLD_HEADER = 'Position,Name,NumRepetitions,Interval';

function parseHabit(habitLine, checkmarkLines = []) {
  return parseBytes(
    buildZip({
      'Habits.csv': [HEADER, habitLine],
      '001 Habit/Checkmarks.csv': ['Date,Value,Notes', ...checkmarkLines],
    }),
  );
}

it('keeps only manual checks and skips', () => {
  const preview = parseHabit('001,Run,YES_NO,1,1,,,,false', [
    '2026-03-05,UNKNOWN',
    '2026-03-04,NO',
    '2026-03-03,YES_AUTO',
    '2026-03-02,SKIP',
    '2026-03-01,YES_MANUAL',
  ]);

  expect(listData(preview, 'habitChecks')).toMatchObject([
    { date: '2026-03-01' },
    { date: '2026-03-02', isSkipped: true },
  ]);
});

it('reads a numeric value as thousandths', () => {
  expect(
    listData(
      parseHabit('001,Read,NUMERICAL,1,1,pages,AT_LEAST,2.0,false', ['2026-03-01,3500']),
      'habitChecks',
    ),
  ).toMatchObject([{ amount: 3.5 }]);
});

it('keeps a daily target', () => {
  expect(
    listData(parseHabit('001,Coffee,NUMERICAL,1,1,cups,AT_MOST,2.0,false'), 'habits'),
  ).toMatchObject([{ target: { comparison: 'atMost', amount: 2, unit: 'cups' } }]);
});

it('suggests a seventh of a weekly target', () => {
  expect(
    findQuestion(parseHabit('001,Run,NUMERICAL,1,7,km,AT_LEAST,14,false'), 'target')
      .suggestedAnswer,
  ).toBe('2');
});

it('reads 3 in 7 days as 3 times a week', () => {
  expect(listData(parseHabit('001,Run,YES_NO,3,7,,,,false'), 'habits')).toMatchObject([
    { schedule: { timesPerWeek: 3 } },
  ]);
});

it('asks about a frequency that is not a whole number a week', () => {
  expect(findQuestion(parseHabit('001,Run,YES_NO,1,2,,,,false'), 'schedule').suggestedAnswer).toBe(
    '3',
  );
});

it('archives a habit from the day after its last check', () => {
  expect(
    listData(parseHabit('001,Run,YES_NO,1,1,,,,true', ['2026-03-01,YES_MANUAL']), 'habitChanges'),
  ).toMatchObject([{ date: '2026-03-02' }]);
});

it('skips an unknown value and names its file', () => {
  expect(parseHabit('001,Run,YES_NO,1,1,,,,false', ['2026-03-01,MAYBE']).skippedRows).toMatchObject(
    [{ location: '001 Habit/Checkmarks.csv, row 2' }],
  );
});

it('detects a numeric habit in an old export by a value above 3', () => {
  const zip = buildZip({
    'Habits.csv': [OLD_HEADER, '001,Read,1,1'],
    '001 Read/Checkmarks.csv': ['2026-03-01,12000'],
  });

  expect(listData(parseBytes(zip), 'habitChecks')).toMatchObject([{ amount: 12 }]);
});

it('reads the combined file by column index when a name has a comma', () => {
  const zip = buildZip({
    'Loop/Habits.csv': [OLD_HEADER, '001,"Eat, slowly",1,1', '002,Run,1,1'],
    'Loop/Checkmarks.csv': ['Date,Eat, slowly,Run,', '2026-03-01,0,2,'],
  });

  const [, runHabit, check] = parseBytes(zip).records;

  expect(check.data).toEqual({ habitId: runHabit.id, date: '2026-03-01' });
});
