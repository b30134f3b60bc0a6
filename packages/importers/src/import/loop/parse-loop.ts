import { addDays, type LocalDate } from '@all-one/domain/dates';
import { buildHabitDateId, type HabitCheck } from '@all-one/domain/habits';
import { MAX_NAME_LENGTH } from '@all-one/domain/validation';
import { ensureString } from 'ensure-string';
import { parseCsvRows, SAMPLE_ROW_COUNT, type Row } from '../files/csv-rows';
import { findTable, type TableFormat } from '../files/table';
import type { ZipFiles } from '../files/zip';
import { ImportError, RowError } from '../import-error';
import type { ParseSteps } from '../import-types';
import type { PreviewBuilder } from '../preview-builder';
import { createIdGenerator } from '../record-ids';
import { createDateParser } from '../values/date-parser';
import { hasNumericValue, parseCheckmark, readCheckmarkRows } from './loop-checkmarks';
import { resolveHabitRules, type LoopHabit } from './loop-rules';

const HABITS_FILE_NAME = 'Habits.csv';
const HABITS_FORMAT: TableFormat = {
  appName: 'Loop',
  identifyingColumns: ['Position', 'FrequencyNumerator', 'NumRepetitions'],
  requiredColumns: ['Position', 'Name'],
};

/** An export that was unzipped and zipped again is inside a directory. */
function findRootDirectory(files: ZipFiles): string | undefined {
  return [...files.keys()]
    .find((path) => `/${path}`.endsWith(`/${HABITS_FILE_NAME}`))
    ?.slice(0, -HABITS_FILE_NAME.length);
}

export function isLoopExport(files: ZipFiles): boolean {
  return findRootDirectory(files) !== undefined;
}

export function isLoopCsv(rows: readonly Row[]): boolean {
  return (
    findTable(rows, HABITS_FORMAT) !== null ||
    rows.slice(0, SAMPLE_ROW_COUNT).some(({ cells }) => cells.includes('YES_MANUAL'))
  );
}

function parseChecks(
  habit: LoopHabit,
  rows: readonly Row[],
  parseDate: (text: string) => LocalDate,
  builder: PreviewBuilder,
): HabitCheck[] {
  const checkByDate = new Map<LocalDate, HabitCheck>();
  builder.parseRows(rows, ({ cells: [dateText = '', valueText = '', note] }) => {
    if (note)
      builder.warnings.add('Notes on single days aren’t imported, because habits here have none.');
    const checkmark = parseCheckmark(valueText, habit.isNumeric);
    const date = parseDate(dateText);
    if (!checkmark) return;
    if (checkByDate.has(date)) throw new RowError('This day is listed twice');
    checkByDate.set(date, { habitId: habit.id, date, ...checkmark });
  });
  return [...checkByDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}

function addHabitRecords(
  habit: LoopHabit,
  checks: readonly HabitCheck[],
  sortIndex: number,
  builder: PreviewBuilder,
): void {
  const { id, name } = habit;
  const rules = resolveHabitRules(habit, builder);
  const isArchived = /^(true|1)$/i.test(habit.getCell('Archived?'));
  const startDate = checks[0]?.date ?? builder.context.today;
  builder.records.push({
    collection: 'habits',
    id,
    data: { name, ...rules, isArchived, startDate, sortIndex },
  });
  for (const check of checks)
    builder.records.push({
      collection: 'habitChecks',
      id: buildHabitDateId(id, check.date),
      data: check,
    });

  const lastCheck = checks.at(-1);
  if (!isArchived || !lastCheck) return;
  // No day counts while a habit is archived, so the archiving is dated after its history.
  const date = addDays(lastCheck.date, 1);
  builder.records.push({
    collection: 'habitChanges',
    id: buildHabitDateId(id, date),
    data: { habitId: id, date, previousRules: rules },
  });
}

export function* parseLoop(zipFiles: ZipFiles, builder: PreviewBuilder): ParseSteps {
  const rootDirectory = findRootDirectory(zipFiles) ?? '';
  const files = new Map(
    [...zipFiles].map(([path, bytes]) => [path.replace(rootDirectory, ''), bytes]),
  );
  const table = findTable(
    parseCsvRows(ensureString(files.get(HABITS_FILE_NAME) ?? ''), HABITS_FILE_NAME),
    HABITS_FORMAT,
  );
  if (!table)
    throw new ImportError(
      'Habits.csv in this zip file doesn’t have Loop’s columns. Export it again.',
    );

  const checkmarkRows = readCheckmarkRows(
    files,
    table.rows.map(table.createCellGetter('Position')).map(Number),
  );
  const parseDate = createDateParser(
    checkmarkRows.flat().map(({ cells }) => cells[0] ?? ''),
    builder,
  );
  const generateId = createIdGenerator();

  const parseHabit = (row: Row, habitIndex: number): void => {
    table.assertCellCount(row);
    const getCell: LoopHabit['getCell'] = (...columnNames) =>
      table.createCellGetter(...columnNames)(row);
    const name = builder.truncateText(getCell('Name'), MAX_NAME_LENGTH);
    if (!name) throw new RowError('The habit has no name');
    if (getCell('Question') || getCell('Description'))
      builder.warnings.add('A habit’s question and description aren’t imported.');
    const rows = checkmarkRows[habitIndex] ?? [];
    const isNumeric = getCell('Type')
      ? /^(NUMERICAL|1)$/i.test(getCell('Type'))
      : hasNumericValue(rows);
    const habit = { id: generateId('loop', name), name, isNumeric, getCell };
    addHabitRecords(habit, parseChecks(habit, rows, parseDate, builder), habitIndex, builder);
  };

  // One habit per batch, because each has a row for every day.
  yield* builder.parseRowsInBatches(table.rows, parseHabit, 1);
}
