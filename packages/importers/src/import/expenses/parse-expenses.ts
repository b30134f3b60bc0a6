import { getMinorUnitsPerMajor, MAX_AMOUNT_MINOR, type CurrencyCode } from '@all-one/domain/money';
import { isRecordId, MAX_NOTE_LENGTH } from '@all-one/domain/validation';
import { EXPENSE_ID_COLUMN } from '../../export/csv-headers';
import type { Row } from '../files/csv-rows';
import type { CellGetter, Table } from '../files/table';
import { RowError } from '../import-error';
import type { ParseSteps } from '../import-types';
import type { PreviewBuilder } from '../preview-builder';
import { createIdGenerator } from '../record-ids';
import { createDateParser } from '../values/date-parser';
import { createNumberParser } from '../values/number-parser';
import { isNonZeroAmount, splitAmountText } from './amount-text';
import { createCategoryResolver } from './category-resolver';
import { findColumnsByName } from './column-names';
import { findHeaderCurrency, resolveCurrency } from './currency-resolver';
import { findExpenseTable } from './expense-table';
import { askColumns, askEncoding } from './layout-questions';
import { createSpendingAssertion, INCOMING_REASON, type Transaction } from './spending-filter';
import { suggestColumns, type ColumnMapping } from './suggest-columns';

/**
 * A pending payment can settle with another date or amount, which a later import would add again.
 * PayPal marks an authorization as "Memo", and Wise marks a currency conversion as "Neutral".
 */
const NON_SPENDING_STATUS =
  /^(declined|denied|failed|reverted|refunded|cancell?ed|pending|(umsatz )?vorgemerkt|memo|neutral)$/i;

function getCell({ cells }: Row, columnIndex: number = -1): string {
  return cells[columnIndex] ?? '';
}

/** Some banks continue a description on rows that have no other cell. Maps each other row to those texts. */
function collectContinuations(
  rows: readonly Row[],
  { payee, date }: ColumnMapping,
): Map<Row, string[]> {
  const continuationsByRow = new Map<Row, string[]>();
  let continuations: string[] | undefined;
  for (const row of rows) {
    if (
      continuations &&
      row.cells.every((cell, index) => !cell || (index === payee && index > 0))
    ) {
      continuations.push(getCell(row, payee));
    } else {
      continuationsByRow.set(row, []);
      continuations = getCell(row, date) ? continuationsByRow.get(row) : undefined;
    }
  }
  return continuationsByRow;
}

function collectTransactions(rows: readonly Row[], mapping: ColumnMapping): Map<Row, Transaction> {
  const transactionByRow = new Map<Row, Transaction>();
  for (const row of rows) {
    const amount = splitAmountText(getCell(row, mapping.amount));
    // A row without a date is a total, which must not affect how the signs are read.
    if (isNonZeroAmount(amount) && /\d/.test(getCell(row, mapping.date)))
      transactionByRow.set(row, {
        amount,
        directionLabel: getCell(row, mapping.direction),
        cells: row.cells,
      });
  }
  return transactionByRow;
}

/** Wise fills "Merchant" for a card payment and "Payee Name" for a transfer, so an empty cell falls back to an unmapped column. */
function createPayeeGetter({ columnNames }: Table, mapping: ColumnMapping): CellGetter {
  if (mapping.payee === undefined) return () => '';
  const indexes = [
    mapping.payee,
    ...findColumnsByName(columnNames, 'payee').filter(
      (index) => !Object.values(mapping).includes(index),
    ),
  ];
  return (row) => indexes.map((index) => getCell(row, index)).find(Boolean) ?? '';
}

function toAmountMinor(amountMajor: number, currency: CurrencyCode): number {
  const exactAmountMinor = amountMajor * getMinorUnitsPerMajor(currency);
  const amountMinor = Math.round(exactAmountMinor);
  if (amountMinor > MAX_AMOUNT_MINOR) throw new RowError('The amount is too large');
  // The tolerance admits the floating-point error of a spreadsheet, as in 4.2199999999999998.
  if (amountMinor === 0 || Math.abs(exactAmountMinor - amountMinor) > 0.001)
    throw new RowError(`${amountMajor} has more decimals than ${currency} has`);
  return amountMinor;
}

export function* parseExpenses(fileRows: readonly Row[], builder: PreviewBuilder): ParseSteps {
  const table = findExpenseTable(fileRows);
  const suggestedMapping = suggestColumns(table, builder);
  const mapping = askColumns(table, suggestedMapping, builder);
  askEncoding(builder);

  const continuationsByRow = collectContinuations(table.rows, mapping);
  const rows = [...continuationsByRow.keys()];
  const getStatus = table.createCellGetter('status', 'state', 'info');
  const findNonSpendingStatus = (row: Row): string | undefined =>
    [getStatus(row), getCell(row, mapping.direction)].find((text) =>
      NON_SPENDING_STATUS.test(text),
    );
  const transactionByRow = collectTransactions(
    rows.filter((row) => !findNonSpendingStatus(row)),
    mapping,
  );
  const transactions = [...transactionByRow.values()];
  const parseDate = createDateParser(
    rows.map((row) => getCell(row, mapping.date)),
    builder,
  );
  const parseNumber = createNumberParser(
    transactions.map(({ amount }) => amount.numberText),
    builder,
  );
  const assertSpending = createSpendingAssertion(
    transactions,
    mapping.credit !== undefined,
    builder,
  );
  const resolveCategory = createCategoryResolver(builder);
  const headerCurrency = findHeaderCurrency(table.header[mapping.amount ?? -1] ?? '');
  const getExportedId = table.createCellGetter(EXPENSE_ID_COLUMN);
  const generateId = createIdGenerator();
  const getPayee = createPayeeGetter(table, mapping);
  if (
    table.rows
      .map(table.createCellGetter('fee', 'fees', 'source fee amount'))
      .some((text) => /[1-9]/.test(text))
  )
    builder.warnings.add('Fees in their own column aren’t added to the amounts.');

  function getSpending(row: Row): Transaction {
    const transaction = transactionByRow.get(row);
    const amountText = getCell(row, mapping.amount);
    const status = findNonSpendingStatus(row);
    if (status) throw new RowError(`Its status is “${status}”`);
    if (isNonZeroAmount(splitAmountText(getCell(row, mapping.credit))))
      throw new RowError(
        transaction ? 'It has both an amount spent and an amount received' : INCOMING_REASON,
      );
    if (!transaction)
      throw new RowError(
        amountText && !splitAmountText(amountText)
          ? `“${amountText}” isn’t an amount`
          : 'It has no amount',
      );
    assertSpending(transaction);
    return transaction;
  }

  yield* builder.parseRowsInBatches(rows, (row) => {
    table.assertCellCount(row);
    const date = parseDate(getCell(row, mapping.date));
    const { amount } = getSpending(row);
    const amountMajor = parseNumber(amount.numberText);
    const currency = resolveCurrency(
      getCell(row, mapping.currency) || amount.currencyText || headerCurrency,
      builder,
    );
    const amountMinor = toAmountMinor(amountMajor, currency);
    const category = resolveCategory(getCell(row, mapping.category));
    const payee = [getPayee(row), ...(continuationsByRow.get(row) ?? [])]
      .join(' ')
      .replace(/[^\S\n]+/g, ' ');
    // The apostrophe is what keeps a spreadsheet from running the text as a formula.
    const note = [payee, getCell(row, mapping.note)]
      .filter(Boolean)
      .join('\n')
      .replace(/^'(?=[=+@-])/, '');
    builder.records.push({
      collection: 'expenses',
      // Independent of the currency and payee answers, which the user may give differently next time.
      id: isRecordId(getExportedId(row))
        ? getExportedId(row)
        : generateId(date, amountMajor, getCell(row, suggestedMapping.payee)),
      data: {
        date,
        amountMinor,
        currency,
        category,
        note: builder.truncateText(note, MAX_NOTE_LENGTH) || undefined,
      },
    });
  });
}
