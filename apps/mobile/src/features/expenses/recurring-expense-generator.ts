import { useEffect } from 'react';
import { useRecords, useServices, useSession, useToday } from '../../services';
import { buildDueOccurrenceWrites } from './expense-writes';

/** Adds the occurrences that are due: at launch, on a new day, and when a recurring expense changes. */
export function RecurringExpenseGenerator(): null {
  const { reportError, snackbar } = useServices();
  const session = useSession();
  const today = useToday();
  const recurringExpenses = useRecords('recurringExpenses');

  useEffect(() => {
    if (!recurringExpenses?.length) return undefined;
    const { dataStore } = session;
    let isCancelled = false;

    async function createDueOccurrences(): Promise<void> {
      if ((await buildDueOccurrenceWrites(dataStore, today)).length === 0) return;
      // Another device may have stopped or changed the recurring expense. This also resolves when offline.
      await session.syncNow();
      if (!isCancelled)
        await dataStore.writeBatch(await buildDueOccurrenceWrites(dataStore, today));
    }

    createDueOccurrences().catch((error: unknown) => {
      reportError(error);
      snackbar.showMessage({
        text: 'A recurring expense was not added. Free up storage and reopen the app.',
      });
    });
    return () => {
      isCancelled = true;
    };
  }, [recurringExpenses, today, session, reportError, snackbar]);

  return null;
}
