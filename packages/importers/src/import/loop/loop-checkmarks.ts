import { HABIT_AMOUNT_RANGE, type HabitCheck } from '@all-one/domain/habits';
import { ensureString } from 'ensure-string';
import { parseCsvRows, type Row } from '../files/csv-rows';
import type { ZipFiles } from '../files/zip';
import { ImportError, RowError } from '../import-error';

const CHECKMARKS_FILE_NAME = 'Checkmarks.csv';
const YES_MANUAL = 2;
const SKIP = 3;
const NAMED_VALUES = new Map([
  ['', -1],
  ['UNKNOWN', -1],
  ['NO', 0],
  ['YES_AUTO', 1],
  ['YES_MANUAL', YES_MANUAL],
  ['SKIP', SKIP],
]);

/** Before Loop 2.3.1, a habit's own file has no header. */
function readDataRows(path: string, bytes: Uint8Array): Row[] {
  const rows = parseCsvRows(ensureString(bytes), path);
  return rows.slice(rows.findIndex(({ cells }) => cells[0]?.toLowerCase() === 'date') + 1);
}

/**
 * For each of `positions`, rows of date, value and note: from the habit's own file, or else from its
 * column of the combined file. That file's header does not quote names, so columns go by index.
 */
export function readCheckmarkRows(files: ZipFiles, positions: readonly number[]): Row[][] {
  const habitFiles = [...files].filter(([path]) => path.endsWith(`/${CHECKMARKS_FILE_NAME}`));
  const combinedFile = files.get(CHECKMARKS_FILE_NAME);
  let combinedRows: Row[] | undefined;

  return positions.map((position, habitIndex) => {
    const habitFile = habitFiles.find(([path]) => Number.parseInt(path, 10) === position);
    if (habitFile) return readDataRows(...habitFile);
    if (!combinedFile)
      throw new ImportError('This Loop export has no Checkmarks.csv. Export it again.');
    combinedRows ??= readDataRows(CHECKMARKS_FILE_NAME, combinedFile);
    return combinedRows.map(({ location, cells }) => ({
      location,
      cells: [cells[0] ?? '', cells[habitIndex + 1] ?? ''],
    }));
  });
}

/** Before Loop 2.3.1, Habits.csv has no type, and only such a value marks a numeric habit. */
export function hasNumericValue(rows: readonly Row[]): boolean {
  return rows.some(({ cells }) => Number(cells[1]) > SKIP);
}

/** Returns null for a day on which the user recorded nothing. */
export function parseCheckmark(
  text: string,
  isNumeric: boolean,
): Pick<HabitCheck, 'amount' | 'isSkipped'> | null {
  const value = /^-?\d+$/.test(text) ? Number(text) : NAMED_VALUES.get(text.toUpperCase());
  if (value === undefined || (value > SKIP && !isNumeric))
    throw new RowError(`“${text}” isn’t a value that Loop writes for this habit`);
  if (value === SKIP) return { isSkipped: true };
  if (value < YES_MANUAL) return null;
  if (!isNumeric) return {};
  const amount = value / 1000;
  if (amount > HABIT_AMOUNT_RANGE.max) throw new RowError(`${amount} is too large`);
  return { amount };
}
