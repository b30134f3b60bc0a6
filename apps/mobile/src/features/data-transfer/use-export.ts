import type { TrackerName } from '@all-one/domain/trackers';
import {
  buildBackupFile,
  buildCsvFile,
  type ExportFile,
  type ReadRecords,
} from '@all-one/importers/export';
import { useDeviceLocale, useServices, useSession, useToday } from '../../services';
import type { BlockingTask } from './use-blocking-task';

const EXPORT_TEXTS = {
  title: 'Preparing the file',
  failureTitle: 'Couldn’t export',
  failureMessage: 'Free up storage on this phone and try again.',
};

interface ExportActions {
  exportBackup: () => Promise<void>;
  exportCsv: (tracker: TrackerName) => Promise<void>;
}

export function useExport({ runTask }: BlockingTask): ExportActions {
  const { files, clock } = useServices();
  const { dataStore } = useSession();
  const { languageTag: locale } = useDeviceLocale();
  const today = useToday();
  const readRecords: ReadRecords = (collection) => dataStore.queryRecords(collection);
  const shareFile = (buildFile: () => Promise<ExportFile>): Promise<void> =>
    runTask(EXPORT_TEXTS, async () => files.shareFile(await buildFile()));

  return {
    exportBackup: () => shareFile(() => buildBackupFile(readRecords, clock.now())),
    exportCsv: (tracker) => shareFile(() => buildCsvFile(tracker, readRecords, { today, locale })),
  };
}
