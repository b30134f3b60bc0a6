import { countDaysBetween, MINUTES_PER_DAY, toMinuteOfDay } from '@all-one/domain/dates';
import type { SetType } from '@all-one/domain/workouts';
import type { Table, TableFormat } from '../files/table';
import { RowError } from '../import-error';
import type { ParseSteps } from '../import-types';
import type { PreviewBuilder } from '../preview-builder';
import { createSetParser } from './set-parser';
import {
  addWorkoutRecords,
  createDateTimeParser,
  type LocalDateTime,
  type WorkoutRow,
} from './workout-records';

export const HEVY_FORMAT: TableFormat = {
  appName: 'Hevy',
  identifyingColumns: ['exercise_title', 'set_index', 'superset_id'],
  requiredColumns: ['title', 'start_time', 'exercise_title', 'set_type', 'reps'],
};

const SET_TYPES = new Map<string, SetType | undefined>([
  ['normal', undefined],
  ['warmup', 'warmUp'],
  ['dropset', 'drop'],
  ['failure', 'failure'],
]);

function parseSetType(text: string): SetType | undefined {
  if (text && !SET_TYPES.has(text.toLowerCase())) throw new RowError(`“${text}” isn’t a set type`);
  return SET_TYPES.get(text.toLowerCase());
}

function calculateDurationSeconds(start: LocalDateTime, end: LocalDateTime): number {
  if (!start.time || !end.time) return 0;
  const minuteCount =
    countDaysBetween(start.date, end.date) * MINUTES_PER_DAY +
    toMinuteOfDay(end.time) -
    toMinuteOfDay(start.time);
  return Math.max(0, minuteCount * 60);
}

export function* parseHevy(table: Table, builder: PreviewBuilder): ParseSteps {
  const getStart = table.createCellGetter('start_time');
  const getEnd = table.createCellGetter('end_time');
  const getWorkoutName = table.createCellGetter('title');
  const getWorkoutNote = table.createCellGetter('description');
  const getExerciseName = table.createCellGetter('exercise_title');
  const getExerciseNote = table.createCellGetter('exercise_notes');
  const getSetType = table.createCellGetter('set_type');
  const parseDateTime = createDateTimeParser(
    table.rows.flatMap((row) => [getStart(row), getEnd(row)]),
    builder,
  );
  const parseSet = createSetParser(table, builder);
  if (table.rows.some(table.createCellGetter('superset_id')))
    builder.warnings.add('A superset is imported as separate exercises.');

  const rows = yield* builder.parseRowsInBatches(table.rows, (row): WorkoutRow => {
    table.assertCellCount(row);
    if (!getExerciseName(row)) throw new RowError('It has no exercise name');
    const start = parseDateTime(getStart(row));
    return {
      start,
      durationSeconds: getEnd(row)
        ? calculateDurationSeconds(start, parseDateTime(getEnd(row)))
        : 0,
      workoutName: getWorkoutName(row),
      workoutNote: getWorkoutNote(row),
      exerciseName: getExerciseName(row),
      exerciseNote: getExerciseNote(row),
      set: { type: parseSetType(getSetType(row)), ...parseSet(row) },
    };
  });
  addWorkoutRecords(rows, builder);
}
