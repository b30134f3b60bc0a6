import { addDays, type DateRange, type LocalDate } from '@all-one/domain/dates';
import {
  buildBudgetId,
  listOccurrenceDates,
  type Budget,
  type ExpenseDetails,
  type RecurringExpense,
} from '@all-one/domain/expenses';
import { buildCreateWrite, buildSetWrite, type DataStore, type Write } from '@all-one/sync/store';

export function buildBudgetWrite(budget: Budget): Write {
  return buildSetWrite('budgets', buildBudgetId(budget), budget);
}

/**
 * The versions for `buildDiffWrite`, such that it writes `amountMinor` and `currency` together.
 * Merged separately with another device's edit, 1500 cents could become 1500 yen.
 */
export function pairAmountWithCurrency<Data extends ExpenseDetails>(
  before: NoInfer<Data>,
  after: Data,
): { before: Partial<Data>; after: Data } {
  const isAmountUnchanged =
    before.amountMinor === after.amountMinor && before.currency === after.currency;
  return {
    before: isAmountUnchanged ? before : { ...before, amountMinor: undefined, currency: undefined },
    after,
  };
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
    // The id holds the scheduled date; the user may have edited the `date` field.
    const scheduledDate = latestExpense?.id.slice(recurringExpense.id.length + 1);
    const startDate = scheduledDate ? addDays(scheduledDate, 1) : recurringExpense.startDate;
    writes.push(
      ...buildOccurrenceWrites(recurringExpense.id, recurringExpense, {
        startDate,
        endDate: today,
      }),
    );
  }
  return writes;
}
