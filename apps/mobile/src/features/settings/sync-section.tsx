import { toLocalDate } from '@all-one/domain/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useProfile, useServices, useSession } from '../../services';
import { Button, ListRow, RowGroup, SectionHeader, spacing, useFormatter } from '../../ui';

export function SyncSection(): ReactNode {
  const { formatNumber, formatRelativeDate, formatTimestampTime } = useFormatter();
  const { toasts } = useServices();
  const { dayStartHour } = useProfile();
  const session = useSession();
  const { lastSyncedAt, pendingMutationCount } = useStore(session.queueState);
  const isSyncing = useStore(session.syncStatus, (status) => status.isSyncing);
  const lastSyncText = lastSyncedAt
    ? `${formatRelativeDate(toLocalDate(new Date(lastSyncedAt), dayStartHour))}, ${formatTimestampTime(lastSyncedAt)}`
    : 'Not yet';

  async function syncNow(): Promise<void> {
    await session.syncNow();
    const hasFailed = session.syncStatus.getState().failure !== null;
    toasts.showToast(
      hasFailed ? { kind: 'error', title: 'Couldn’t sync' } : { kind: 'done', title: 'Up to date' },
    );
  }

  return (
    <>
      <SectionHeader title="Sync" />
      <RowGroup>
        <ListRow title="Last sync" value={lastSyncText} />
        <ListRow title="Unsent changes" value={formatNumber(pendingMutationCount)} />
        <View style={{ padding: spacing.md }}>
          <Button
            icon="sync"
            label={isSyncing ? 'Syncing…' : 'Sync now'}
            disabled={isSyncing}
            onPress={syncNow}
          />
        </View>
      </RowGroup>
    </>
  );
}
