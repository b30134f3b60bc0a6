import { parseNumber } from '@all-one/domain/numbers';
import { SAMPLE_ROW_COUNT } from '../files/csv-rows';
import type { Table } from '../files/table';
import { ImportError } from '../import-error';
import type { PreviewBuilder } from '../preview-builder';
import { isDateText } from '../values/date-text';
import { isCurrencyText, splitAmountText } from './amount-text';
import {
  findColumnsByName,
  isForeignAmountName,
  isMainAmountName,
  isNonAmountName,
  parseDirection,
} from './column-names';
import { findHeaderCurrency } from './currency-resolver';
import { isAmountText } from './expense-table';

export const COLUMN_ROLES = [
  'date',
  'amount',
  'credit',
  'direction',
  'payee',
  'note',
  'category',
  'currency',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The column index of each role. With a `credit` column, `amount` holds the debits. */
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

type Column = readonly string[];

function matchesMostCells(column: Column | undefined, isMatch: (cell: string) => unknown): boolean {
  const cells = column?.filter(Boolean) ?? [];
  return cells.length > 0 && cells.filter(isMatch).length >= cells.length / 2;
}

function parseMagnitude(text: string = ''): number {
  return parseNumber(splitAmountText(text)?.numberText ?? '', 'en-US') ?? Number.NaN;
}

/** A running balance changes from row to row by the value of another column, in either row order. */
function isRunningBalance(column: Column, otherColumns: readonly Column[]): boolean {
  const matchingCells = column.slice(1).filter((cell, index) => {
    const change = Math.abs(parseMagnitude(cell) - parseMagnitude(column[index]));
    return otherColumns.some((other) =>
      [other[index], other[index + 1]].some(
        (text) => change > 0 && Math.abs(parseMagnitude(text) - change) < 0.001,
      ),
    );
  });
  return matchingCells.length > 0 && matchingCells.length >= (column.length - 1) / 2;
}

function guessAmountColumns(
  columns: readonly Column[],
  numericIndexes: readonly number[],
): ColumnMapping {
  const numericColumns = columns.filter((_, index) => numericIndexes.includes(index));
  const candidates = numericColumns.filter(
    (column) =>
      !isRunningBalance(
        column,
        numericColumns.filter((other) => other !== column),
      ),
  );
  // A column of bare digits is more often a reference number.
  const first =
    candidates.find((column) => column.some((cell) => /\D/.test(cell))) ?? candidates[0];
  if (!first) throw new ImportError('This file has dates, but no column of amounts.');
  const second = candidates.find(
    (column) =>
      column !== first &&
      column.every((cell, index) => !parseMagnitude(cell) || !parseMagnitude(first[index])),
  );
  return { amount: columns.indexOf(first), credit: second && columns.indexOf(second) };
}

function suggestAmountColumns(
  names: readonly string[],
  columns: readonly Column[],
  builder: PreviewBuilder,
): ColumnMapping {
  const allowedIndexes = names.flatMap((name, index) => (isNonAmountName(name) ? [] : [index]));
  // A named column counts even when its numbers are unreadable, or another column would be taken for it.
  const isUsable = (index: number): boolean =>
    allowedIndexes.includes(index) &&
    !matchesMostCells(columns[index], (cell) => /\p{L}/u.test(cell) && !/\p{N}/u.test(cell));
  const debit = findColumnsByName(names, 'debit').find(isUsable);
  const credit = findColumnsByName(names, 'credit').find(
    (index) => index !== debit && isUsable(index),
  );
  if (debit !== undefined) return { amount: debit, credit };

  const [amount, ...otherAmounts] = new Set(
    findColumnsByName(names, 'amount').filter((index) => index !== credit && isUsable(index)),
  );
  if (amount !== undefined) {
    if (otherAmounts.length > 0 && !isMainAmountName(names[amount] ?? ''))
      builder.warnings.add('Several columns hold amounts. Check the columns before you import.');
    return { amount, credit };
  }

  builder.warnings.add(
    'No column is named as the amount, so it’s a guess. Check the columns before you import.',
  );
  return guessAmountColumns(
    columns,
    allowedIndexes.filter(
      (index) => index !== credit && matchesMostCells(columns[index], isAmountText),
    ),
  );
}

function suggestCurrencyColumn(
  names: readonly string[],
  columns: readonly Column[],
): number | undefined {
  return (
    findColumnsByName(names, 'currency').find(
      (index) => !isForeignAmountName(names[index - 1] ?? ''),
    ) ??
    [...names.keys()].find(
      (index) => !names[index] && matchesMostCells(columns[index], isCurrencyText),
    )
  );
}

/** Uses the header's names where the cells match them, and otherwise only the cells. */
export function suggestColumns(
  { header, columnNames: names, rows }: Table,
  builder: PreviewBuilder,
): ColumnMapping {
  const [firstRow] = rows;
  if (!firstRow) throw new ImportError('This file has no entries.');
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT).filter(({ cells }) => cells.some(isDateText));
  const columns = names.map((_, index) => sampleRows.map(({ cells }) => cells[index] ?? ''));
  const indexes = names.map((_, index) => index);

  const dateIndexes = findColumnsByName(names, 'date');
  const date = [...dateIndexes, ...indexes].find((index) =>
    matchesMostCells(columns[index], isDateText),
  );
  if (date === undefined)
    throw new ImportError(
      `${firstRow.location}: “${firstRow.cells[dateIndexes[0] ?? 0] ?? ''}” can’t be read as a date. Write the dates like 2026-03-31 and try again.`,
    );

  const mapping: ColumnMapping = {
    date,
    ...suggestAmountColumns(names, columns, builder),
    category: findColumnsByName(names, 'category')[0],
  };
  // Beside "Amount (GBP)", a currency column is that of the purchase, not of the amount.
  if (!findHeaderCurrency(header[mapping.amount ?? -1] ?? ''))
    mapping.currency = suggestCurrencyColumn(names, columns);
  const isUnused = (index: number): boolean => !Object.values(mapping).includes(index);
  if (mapping.credit === undefined)
    mapping.direction =
      findColumnsByName(names, 'direction').find(isUnused) ??
      indexes.find((index) => isUnused(index) && matchesMostCells(columns[index], parseDirection));

  const textIndexes = indexes
    .filter((index) =>
      matchesMostCells(columns[index], (cell) => !isAmountText(cell) && !isDateText(cell)),
    )
    .sort((a, b) => new Set(columns[b]).size - new Set(columns[a]).size);
  mapping.payee = [...findColumnsByName(names, 'payee'), ...textIndexes].find(isUnused);
  mapping.note = findColumnsByName(names, 'note').find(isUnused);
  return mapping;
}
