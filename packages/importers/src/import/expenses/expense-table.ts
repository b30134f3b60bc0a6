import { SAMPLE_ROW_COUNT, type Row } from '../files/csv-rows';
import { Table } from '../files/table';
import { ImportError } from '../import-error';
import { isDateText } from '../values/date-text';
import { normalizeName } from '../values/normalize-name';
import { splitAmountText } from './amount-text';
import { findColumnsByName } from './column-names';

export function isAmountText(text: string): boolean {
  return splitAmountText(text) !== null && !isDateText(text);
}

function countFilledCells({ cells }: Row): number {
  return cells.filter(Boolean).length;
}

function hasOnlyLabels(row: Row): boolean {
  return (
    countFilledCells(row) > 1 && !row.cells.some((cell) => isDateText(cell) || isAmountText(cell))
  );
}

function isKnownHeader(row: Row): boolean {
  const names = row.cells.map(normalizeName);
  const hasAmountName =
    [...findColumnsByName(names, 'amount'), ...findColumnsByName(names, 'debit')].length > 0;
  return hasAmountName && findColumnsByName(names, 'date').length > 0 && hasOnlyLabels(row);
}

/** Drops the title rows. The columns of a file without a header have empty names. */
export function findExpenseTable(rows: readonly Row[]): Table {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  // A summary above the table can have a date and an amount column too, but fewer columns.
  const [knownHeader] = sampleRows
    .filter(isKnownHeader)
    .sort((a, b) => countFilledCells(b) - countFilledCells(a));
  if (knownHeader) return new Table(knownHeader.cells, rows.slice(rows.indexOf(knownHeader) + 1));

  const firstDataIndex = sampleRows.findIndex(
    ({ cells }) => cells.some(isDateText) && cells.some(isAmountText),
  );
  if (firstDataIndex < 0)
    throw new ImportError(
      'This isn’t a backup or an export from Loop, Daylio, Strong or Hevy, and it has no rows with a date and an amount.',
    );
  const previousRow = rows[firstDataIndex - 1];
  const labels = previousRow && hasOnlyLabels(previousRow) ? previousRow.cells : [];
  const columnCount = Math.max(
    ...sampleRows.slice(firstDataIndex).map(({ cells }) => cells.length),
  );
  // Without a header, an earlier row may be a damaged entry, so it stays and is listed as skipped.
  const dataRows = labels.length > 0 ? rows.slice(firstDataIndex) : rows;
  return new Table(
    Array.from({ length: columnCount }, (_, index) => labels[index] ?? ''),
    dataRows,
  );
}
