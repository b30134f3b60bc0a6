import { addDays, type DateRange, type LocalDate } from '@all-one/domain/dates';
import {
  buildBudgetId,
  listOccurrenceDates,
  type Budget,
  type RecurringExpense,
} from '@all-one/domain/expenses';
import { buildCreateWrite, buildSetWrite, type DataStore, type Write } from '@all-one/sync/store';

export function buildBudgetWrite(budget: Budget): Write {
  return buildSetWrite('budgets', buildBudgetId(budget), budget);
}

// Every device derives the same id, and `create` leaves an edited or deleted occurrence as it is.
function buildOccurrenceWrites(
  recurringExpenseId: string,
  recurringExpense: RecurringExpense,
  range: DateRange,
): Write[] {
  const { amountMinor, currency, category, note } = recurringExpense;
  return listOccurrenceDates(recurringExpense, range).map((date) =>
    buildCreateWrite('expenses', `${recurringExpenseId}_${date}`, {
      amountMinor,
      currency,
      category,
      note,
      date,
      recurringExpenseId,
    }),
  );
}

/** A new recurring expense with its occurrences up to `today`. */
export function buildRecurringExpenseWrites(
  id: string,
  recurringExpense: RecurringExpense,
  today: LocalDate,
): Write[] {
  return [
    buildSetWrite('recurringExpenses', id, recurringExpense),
    ...buildOccurrenceWrites(id, recurringExpense, {
      startDate: recurringExpense.startDate,
      endDate: today,
    }),
  ];
}

/** For each recurring expense, the occurrences after its latest stored one, up to `today`. */
export async function buildDueOccurrenceWrites(
  dataStore: DataStore,
  today: LocalDate,
): Promise<Write[]> {
  const writes: Write[] = [];
  for (const recurringExpense of await dataStore.queryRecords('recurringExpenses')) {
    const [latestExpense] = await dataStore.queryRecords('expenses', {
      parentIds: [recurringExpense.id],
      order: 'descending',
      limit: 1,
    });
    const startDate = latestExpense ? addDays(latestExpense.date, 1) : recurringExpense.startDate;
    writes.push(
      ...buildOccurrenceWrites(recurringExpense.id, recurringExpense, {
        startDate,
        endDate: today,
      }),
    );
  }
  return writes;
}
