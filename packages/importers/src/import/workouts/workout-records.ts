import { groupBy, splitIntoChunks } from '@all-one/domain/arrays';
import { toInstant, type LocalDate, type LocalTime } from '@all-one/domain/dates';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@all-one/domain/validation';
import {
  findMuscleGroup,
  MAX_SET_COUNT,
  type ExerciseSet,
  type MuscleGroup,
  type SetMeasure,
  type WorkoutSession,
} from '@all-one/domain/workouts';
import type { PreviewBuilder } from '../preview-builder';
import { createIdGenerator } from '../record-ids';
import { createDateParser } from '../values/date-parser';
import { splitDateTime } from '../values/date-text';
import { parseTime } from '../values/time-text';

export interface LocalDateTime {
  date: LocalDate;
  time?: LocalTime;
}

/** One row of a Strong or Hevy export. */
export interface WorkoutRow {
  start: LocalDateTime;
  durationSeconds: number;
  workoutName: string;
  workoutNote: string;
  exerciseName: string;
  exerciseNote: string;
  /** Absent on a row that holds only a note. */
  set?: ExerciseSet;
}

export function createDateTimeParser(
  texts: readonly string[],
  builder: PreviewBuilder,
): (text: string) => LocalDateTime {
  const parseDate = createDateParser(texts, builder);
  return (text) => {
    const { timeText } = splitDateTime(text);
    return { date: parseDate(text), time: timeText && parseTime(timeText) };
  };
}

function joinNotes(notes: readonly string[], builder: PreviewBuilder): string | undefined {
  return (
    builder.truncateText([...new Set(notes)].filter(Boolean).join('\n'), MAX_NOTE_LENGTH) ||
    undefined
  );
}

function buildSession(
  firstRow: WorkoutRow,
  rows: readonly WorkoutRow[],
  builder: PreviewBuilder,
): WorkoutSession {
  const { start, durationSeconds, workoutName } = firstRow;
  const startTime = start.time === undefined ? undefined : toInstant(start.date, start.time);
  return {
    date: start.date,
    name: builder.truncateText(workoutName, MAX_NAME_LENGTH) || undefined,
    note: joinNotes(
      rows.map((row) => row.workoutNote),
      builder,
    ),
    startedAt: startTime?.toISOString(),
    finishedAt: startTime && new Date(startTime.getTime() + durationSeconds * 1000).toISOString(),
  };
}

/** An exercise that comes back later in the workout is a separate group. */
function groupConsecutiveRows(rows: readonly WorkoutRow[]): { name: string; rows: WorkoutRow[] }[] {
  const groups: { name: string; rows: WorkoutRow[] }[] = [];
  for (const row of rows) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.name === row.exerciseName) lastGroup.rows.push(row);
    else groups.push({ name: row.exerciseName, rows: [row] });
  }
  return groups;
}

function getMeasure(sets: readonly ExerciseSet[]): SetMeasure {
  if (sets.some((set) => set.repCount)) return 'reps';
  return sets.some((set) => set.distanceKm) ? 'distance' : 'duration';
}

export function addWorkoutRecords(allRows: readonly WorkoutRow[], builder: PreviewBuilder): void {
  const generateId = createIdGenerator();
  const muscleGroupByName = new Map<string, MuscleGroup>();
  const workouts = groupBy(
    allRows,
    ({ start, workoutName }) => `${start.date} ${start.time} ${workoutName}`,
  );

  for (const workoutRows of workouts.values()) {
    const [firstRow] = workoutRows;
    if (!firstRow) continue;
    const { date, time = '' } = firstRow.start;
    // Without the app or the name, so that a workout that was renamed, or moved from Strong to Hevy, counts once.
    const sessionId = generateId(date, time);
    builder.records.push({
      collection: 'workoutSessions',
      id: sessionId,
      data: buildSession(firstRow, workoutRows, builder),
    });

    const exercises = groupConsecutiveRows(workoutRows).flatMap(({ name, rows }) => {
      const muscleGroup = muscleGroupByName.get(name) ?? findMuscleGroup(name);
      muscleGroupByName.set(name, muscleGroup);
      return splitIntoChunks(
        rows.flatMap((row) => row.set ?? []),
        MAX_SET_COUNT,
      ).map((sets) => ({
        name: builder.truncateText(name, MAX_NAME_LENGTH),
        muscleGroup,
        measure: getMeasure(sets),
        note: joinNotes(
          rows.map((row) => row.exerciseNote),
          builder,
        ),
        sets,
      }));
    });
    exercises.forEach((exercise, sortIndex) =>
      builder.records.push({
        collection: 'exercises',
        id: generateId(date, sessionId, exercise.name),
        data: { ...exercise, sessionId, date, sortIndex },
      }),
    );
  }
}
