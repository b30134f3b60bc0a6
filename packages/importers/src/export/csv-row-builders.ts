import { groupBy } from '@all-one/domain/arrays';
import { toLocalTime, type Timestamp } from '@all-one/domain/dates';
import type { HabitCheck } from '@all-one/domain/habits';
import { toMajorUnits } from '@all-one/domain/money';
import { selectLargestStepCounts } from '@all-one/domain/steps';
import type { TrackerName } from '@all-one/domain/trackers';
import { getDurationMinutes } from '@all-one/domain/workouts';
import type { ReadRecords } from './export-types';

export type Cell = string | number | undefined;

/** Each row's cells are in the order of the tracker's `CSV_HEADERS`. */
type RowBuilder = (readRecords: ReadRecords) => Promise<Cell[][]>;

function formatTime(timestamp: Timestamp | undefined): Cell {
  return timestamp && toLocalTime(new Date(timestamp));
}

function mapNamesById(
  records: readonly { id: string; name: string }[],
): Map<string | undefined, string> {
  return new Map(records.map(({ id, name }) => [id, name]));
}

/** A row per child, or one row for a parent that has none. */
function joinRows(parentCells: Cell[], childRows: Cell[][] = []): Cell[][] {
  return childRows.length > 0
    ? childRows.map((cells) => [...parentCells, ...cells])
    : [parentCells];
}

function getCheckStatus({ isSkipped, amount }: HabitCheck): string {
  if (isSkipped) return 'skipped';
  return amount === undefined ? 'done' : 'logged';
}

const buildStepRows: RowBuilder = async (readRecords) =>
  [...selectLargestStepCounts(await readRecords('stepDays')).values()].map(
    ({ date, stepCount }) => [date, stepCount],
  );

const buildWaterRows: RowBuilder = async (readRecords) =>
  (await readRecords('waterEntries')).map(({ date, loggedAt, volumeMl }) => [
    date,
    formatTime(loggedAt),
    volumeMl,
  ]);

const buildHabitRows: RowBuilder = async (readRecords) => {
  const checksByHabitId = groupBy(await readRecords('habitChecks'), (check) => check.habitId);
  return (await readRecords('habits')).flatMap(
    ({ id, name, target }): Cell[][] =>
      checksByHabitId
        .get(id)
        ?.map((check) => [check.date, name, getCheckStatus(check), check.amount, target?.unit]) ?? [
        [undefined, name],
      ],
  );
};

const buildExpenseRows: RowBuilder = async (readRecords) =>
  (await readRecords('expenses')).map(({ id, date, amountMinor, currency, category, note }) => [
    date,
    toMajorUnits(amountMinor, currency),
    currency,
    category,
    note,
    id,
  ]);

const buildGoalRows: RowBuilder = async (readRecords) => {
  const entriesByGoalId = groupBy(await readRecords('goalEntries'), (entry) => entry.goalId);
  return (await readRecords('goals')).flatMap((goal) => {
    const convertValue = (value: number): number =>
      goal.unit === 'money' && goal.currency ? toMajorUnits(value, goal.currency) : value;
    return joinRows(
      [
        goal.title,
        goal.category,
        goal.currency,
        ...[goal.startValue, goal.currentValue, goal.targetValue].map(convertValue),
        goal.deadline,
      ],
      entriesByGoalId.get(goal.id)?.map(({ date, amount }) => [date, convertValue(amount)]),
    );
  });
};

const buildWorkoutRows: RowBuilder = async (readRecords) => {
  const exercises = (await readRecords('exercises')).sort((a, b) => a.sortIndex - b.sortIndex);
  const exercisesBySessionId = groupBy(exercises, (exercise) => exercise.sessionId);
  return (await readRecords('workoutSessions')).flatMap((session) =>
    joinRows(
      [
        session.date,
        formatTime(session.startedAt),
        session.name,
        getDurationMinutes(session) || undefined,
        session.note,
      ],
      exercisesBySessionId.get(session.id)?.flatMap(({ name, muscleGroup, note, sets }) =>
        joinRows(
          [name, muscleGroup, note],
          sets
            .filter((set) => !set.isPlanned)
            .map((set, index) => [
              index + 1,
              set.type,
              set.repCount,
              set.weightKg,
              set.durationSeconds,
              set.distanceKm,
            ]),
        ),
      ),
    ),
  );
};

const buildAttendanceRows: RowBuilder = async (readRecords) => {
  const marksBySubjectId = groupBy(await readRecords('attendanceMarks'), (mark) => mark.subjectId);
  return (await readRecords('subjects')).flatMap(({ id, name, startingCounts }): Cell[][] => {
    const markRows =
      marksBySubjectId
        .get(id)
        ?.map((mark) => [mark.date, mark.startTime, name, mark.status, mark.classCount]) ?? [];
    if (!startingCounts) return markRows;
    const { asOfDate, presentCount, totalCount } = startingCounts;
    return [
      [asOfDate, undefined, name, 'present', presentCount],
      [asOfDate, undefined, name, 'absent', totalCount - presentCount],
      ...markRows,
    ];
  });
};

const buildAssignmentRows: RowBuilder = async (readRecords) => {
  const subjectNameById = mapNamesById(await readRecords('subjects'));
  return (await readRecords('assignments')).map(({ dueDate, title, subjectId, doneDate }) => [
    dueDate,
    title,
    subjectNameById.get(subjectId),
    doneDate,
  ]);
};

const buildMoodRows: RowBuilder = async (readRecords) => {
  const tagNameById = mapNamesById(await readRecords('moodTags'));
  return (await readRecords('moodEntries')).map(({ date, loggedAt, mood, tagIds = [], note }) => [
    date,
    formatTime(loggedAt),
    mood,
    tagIds.flatMap((id) => tagNameById.get(id) ?? []).join(' | '),
    note,
  ]);
};

export const ROW_BUILDERS: Record<TrackerName, RowBuilder> = {
  steps: buildStepRows,
  water: buildWaterRows,
  habits: buildHabitRows,
  expenses: buildExpenseRows,
  goals: buildGoalRows,
  workouts: buildWorkoutRows,
  attendance: buildAttendanceRows,
  assignments: buildAssignmentRows,
  mood: buildMoodRows,
};
