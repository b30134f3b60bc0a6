import type { SetType } from '@all-one/domain/workouts';
import type { Table, TableFormat } from '../files/table';
import { RowError } from '../import-error';
import type { ParseSteps } from '../import-types';
import type { PreviewBuilder } from '../preview-builder';
import { createSetParser } from './set-parser';
import { addWorkoutRecords, createDateTimeParser, type WorkoutRow } from './workout-records';

export const STRONG_FORMAT: TableFormat = {
  appName: 'Strong',
  identifyingColumns: ['Workout Name', 'Exercise Name', 'Set Order'],
  requiredColumns: ['Date', 'Workout Name', 'Exercise Name', 'Set Order', 'Reps'],
};

const SET_TYPES = new Map<string, SetType>([
  ['w', 'warmUp'],
  ['d', 'drop'],
  ['f', 'failure'],
]);
/** "1h 5m", or a number of seconds. */
const DURATION = /^(?:(\d{1,4})\s*h[a-z]*)?\s*(?:(\d{1,4})\s*m[a-z]*)?\s*(?:(\d{1,7})\s*s?)?$/i;
const CLOCK_DURATION = /^(\d{1,4}):(\d{2}):(\d{2})$/;

function parseSetType(setOrder: string): SetType | undefined {
  const type = SET_TYPES.get(setOrder.toLowerCase());
  if (!type && !/^\d+([.,]0+)?$/.test(setOrder))
    throw new RowError(`“${setOrder}” isn’t a set number or type`);
  return type;
}

function parseDurationSeconds(text: string, builder: PreviewBuilder): number {
  const match = DURATION.exec(text) ?? CLOCK_DURATION.exec(text);
  if (!match)
    builder.warnings.add(`The duration “${text}” can’t be read, so its workout has none.`);
  const [, hours = 0, minutes = 0, seconds = 0] = match ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

export function* parseStrong(table: Table, builder: PreviewBuilder): ParseSteps {
  const getStart = table.createCellGetter('Date');
  const getDuration = table.createCellGetter('Duration', 'Duration (sec)', 'Workout Duration');
  const getWorkoutName = table.createCellGetter('Workout Name');
  const getWorkoutNote = table.createCellGetter('Workout Notes');
  const getExerciseName = table.createCellGetter('Exercise Name');
  const getExerciseNote = table.createCellGetter('Notes');
  const getSetOrder = table.createCellGetter('Set Order');
  const parseDateTime = createDateTimeParser(table.rows.map(getStart), builder);
  const parseSet = createSetParser(table, builder);

  const rows = yield* builder.parseRowsInBatches(table.rows, (row): WorkoutRow => {
    table.assertCellCount(row);
    const setOrder = getSetOrder(row);
    if (/^rest\stimer$/i.test(setOrder)) throw new RowError('A rest timer, not a set');
    if (!getExerciseName(row)) throw new RowError('It has no exercise name');
    return {
      start: parseDateTime(getStart(row)),
      durationSeconds: parseDurationSeconds(getDuration(row), builder),
      workoutName: getWorkoutName(row),
      workoutNote: getWorkoutNote(row),
      exerciseName: getExerciseName(row),
      exerciseNote: getExerciseNote(row),
      set: /^note$/i.test(setOrder)
        ? undefined
        : { type: parseSetType(setOrder), ...parseSet(row) },
    };
  });
  addWorkoutRecords(rows, builder);
}
