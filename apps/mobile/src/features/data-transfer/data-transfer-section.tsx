import { TRACKER_NAMES } from '@all-one/domain/trackers';
import { toLocalDate } from '@all-one/domain/dates';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useIsFirstPullComplete, useProfile } from '../../services';
import {
  ActionSheet,
  Icon,
  LinkRow,
  RowGroup,
  SectionHeader,
  TRACKER_STYLES,
  useFormatter,
  type IconName,
} from '../../ui';
import { TaskDialog } from './task-dialog';
import { useBlockingTask } from './use-blocking-task';
import { useExport } from './use-export';
import { useLastImport } from './use-last-import';

function renderIcon(name: IconName): ReactNode {
  return <Icon name={name} size={22} color="textSecondary" />;
}

export function DataTransferSection(): ReactNode {
  const navigation = useAppNavigation();
  const { formatRelativeDate } = useFormatter();
  const { dayStartHour } = useProfile();
  // Before the first pull, an export would be incomplete, and undoing an import could delete older records.
  const hasAllRecords = useIsFirstPullComplete();
  const task = useBlockingTask();
  const { lastImport, undoImport } = useLastImport(task);
  const { exportBackup, exportCsv } = useExport(task);
  const [isTrackerSheetOpen, setIsTrackerSheetOpen] = useState(false);

  return (
    <>
      <SectionHeader
        title="Import and export"
        trailingText={hasAllRecords ? undefined : 'After the first sync'}
      />
      <RowGroup>
        <LinkRow
          leading={renderIcon('tray-arrow-down')}
          title="Import"
          subtitle="From Loop, Daylio, Strong, Hevy, a bank or a backup"
          disabled={!hasAllRecords}
          onPress={() => navigation.navigate('Import')}
        />
        {lastImport && (
          <LinkRow
            leading={renderIcon('undo-variant')}
            title="Undo last import"
            subtitle={`${lastImport.fileName} · ${formatRelativeDate(toLocalDate(new Date(lastImport.importedAt), dayStartHour))}`}
            onPress={undoImport}
          />
        )}
        <LinkRow
          leading={renderIcon('tray-arrow-up')}
          title="Export a backup"
          subtitle="Everything, in one file"
          disabled={!hasAllRecords}
          onPress={exportBackup}
        />
        <LinkRow
          leading={renderIcon('table')}
          title="Export a spreadsheet"
          subtitle="One tracker, as a CSV file"
          disabled={!hasAllRecords}
          onPress={() => setIsTrackerSheetOpen(true)}
        />
      </RowGroup>
      {isTrackerSheetOpen && (
        <ActionSheet
          title="Export a spreadsheet"
          actions={TRACKER_NAMES.map((tracker) => ({
            label: TRACKER_STYLES[tracker].title,
            icon: TRACKER_STYLES[tracker].icon,
            onPress: () => exportCsv(tracker),
          }))}
          onClose={() => setIsTrackerSheetOpen(false)}
        />
      )}
      <TaskDialog task={task} />
    </>
  );
}
