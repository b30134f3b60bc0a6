import type { TrackerName } from '@all-one/domain/trackers';
import { listUpNextItems, selectUpNextItems, type UpNextItem } from '@all-one/domain/up-next';
import { Fragment, useMemo, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { useNow } from '../../services';
import { AccentProvider, Card, Column, spacing, useFormatter } from '../../ui';
import { useUnfinishedAssignments } from '../assignments';
import { useAttendanceRecords } from '../attendance';
import { useActiveHabitHistories } from '../habits';
import { UpNextRow } from './up-next-row';

const MAX_ITEM_COUNT = 3;

function useUpNextItems(): UpNextItem[] {
  const { today, weekStart } = useFormatter();
  const now = useNow();
  const attendance = useAttendanceRecords();
  const unfinishedAssignments = useUnfinishedAssignments();
  const habitHistories = useActiveHabitHistories({ startDate: today, endDate: today });
  return useMemo(() => {
    if (!attendance || !unfinishedAssignments || !habitHistories) return [];
    return listUpNextItems({ attendance, unfinishedAssignments, habitHistories }, now, {
      today,
      weekStart,
    });
  }, [attendance, habitHistories, now, today, unfinishedAssignments, weekStart]);
}

export function UpNextCard({ trackers }: { trackers: readonly TrackerName[] }): ReactNode {
  const { formatNumber } = useFormatter();
  const items = useUpNextItems().filter(({ tracker }) => trackers.includes(tracker));
  if (items.length === 0) return null;

  const omittedCount = items.length - MAX_ITEM_COUNT;
  return (
    <Card
      title="Up next"
      trailingText={omittedCount > 0 ? `${formatNumber(omittedCount)} more` : undefined}
    >
      <Column style={{ marginVertical: -spacing.sm }}>
        {selectUpNextItems(items, MAX_ITEM_COUNT).map((item, index) => (
          <Fragment key={`${item.tracker} ${item.id}`}>
            {index > 0 && <Divider />}
            <AccentProvider accent={item.tracker}>
              <UpNextRow item={item} />
            </AccentProvider>
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}
