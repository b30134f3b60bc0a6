import type { ImportSummary } from '@all-one/sync/store';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices, useSession } from '../../services';
import { useRequestConfirmation } from '../../ui';
import type { BlockingTask } from './use-blocking-task';

const UNDO_REQUEST = {
  title: 'Undo the last import?',
  message:
    'Everything it added will be removed, with any changes you’ve made to those items since. You can import the file again afterwards.',
  confirmLabel: 'Undo import',
};
const UNDO_TEXTS = {
  title: 'Undoing the import',
  failureTitle: 'Couldn’t undo the import',
  failureMessage: 'Nothing was changed. Free up storage on this phone and try again.',
};

interface LastImport {
  lastImport: ImportSummary | null;
  undoImport: () => Promise<void>;
}

export function useLastImport({ runTask }: BlockingTask): LastImport {
  const { toasts, reportError } = useServices();
  const { dataStore } = useSession();
  const requestConfirmation = useRequestConfirmation();
  const [lastImport, setLastImport] = useState<ImportSummary | null>(null);

  useFocusEffect(
    useCallback(() => {
      dataStore.getLastImport().then(setLastImport, reportError);
    }, [dataStore, reportError]),
  );

  async function undoImport(): Promise<void> {
    if (!(await requestConfirmation(UNDO_REQUEST))) return;
    await runTask(UNDO_TEXTS, async (onProgress) => {
      await dataStore.undoLastImport({ onProgress });
      setLastImport(null);
      toasts.showToast({ kind: 'done', title: 'Import undone' });
    });
  }

  return { lastImport, undoImport };
}
