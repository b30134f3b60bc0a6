import type { ReviewRow } from '@all-one/domain/insights';
import type { TrackerName } from '@all-one/domain/trackers';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { TRACKER_ROUTES } from '../../navigation/tracker-routes';
import { useDisplayUnit } from '../../services';
import {
  Column,
  EmptyState,
  IconBadge,
  ListRow,
  RowGroup,
  spacing,
  Text,
  TRACKER_STYLES,
  useFormatter,
} from '../../ui';
import type { Review } from './use-insights';

/** A `relative` change is shown as a percent, an `absolute` one as a count, and one between two percents in points. */
const ROW_STYLES: Record<
  TrackerName,
  { label: string; change: 'relative' | 'absolute' | 'points' }
> = {
  steps: { label: 'Steps a day', change: 'relative' },
  water: { label: 'Water a day', change: 'relative' },
  habits: { label: 'Habit checks', change: 'absolute' },
  expenses: { label: 'Spent', change: 'relative' },
  goals: { label: 'Goal progress', change: 'points' },
  workouts: { label: 'Workouts', change: 'absolute' },
  attendance: { label: 'Classes attended', change: 'points' },
  assignments: { label: 'Assignments done', change: 'absolute' },
  mood: { label: 'Good or great moods', change: 'points' },
};

function TrackerRow({ row }: { row: ReviewRow }): ReactNode {
  const navigation = useAppNavigation();
  const { formatAmount, formatCount, formatNumber, formatPercent, formatQuantity } = useFormatter();
  const volumeUnit = useDisplayUnit('volume');
  const { tracker, currency, value, previousValue } = row;
  const { label, change } = ROW_STYLES[tracker];

  function formatValue(rowValue: number | null): string {
    if (rowValue === null) return '—';
    if (currency) return formatAmount(rowValue, currency);
    if (tracker === 'water') return formatQuantity(rowValue, volumeUnit);
    return change === 'points' ? formatPercent(rowValue) : formatNumber(rowValue);
  }

  function formatChange(upText: string, downText: string): string {
    if (value === null || previousValue === null) return '';
    if (value === previousValue) return 'No change';
    const direction = value > previousValue ? upText : downText;
    const difference = Math.abs(value - previousValue);
    if (change === 'points') return `${direction} ${formatCount(difference, 'point')}`;
    const isRelative =
      change === 'relative' && previousValue > 0 && difference / previousValue >= 0.01;
    return `${direction} ${isRelative ? formatPercent((difference * 100) / previousValue) : formatValue(difference)}`;
  }

  const previousText =
    previousValue === null ? 'Nothing logged before' : `Was ${formatValue(previousValue)}`;
  return (
    <ListRow
      leading={<IconBadge name={TRACKER_STYLES[tracker].icon} color={tracker} size={36} />}
      title={label}
      subtitle={previousText}
      accessibilityLabel={[
        `${label}: ${formatValue(value)}`,
        formatChange('up', 'down'),
        previousText,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate(TRACKER_ROUTES[tracker])}
      figures={
        <Column align="flex-end" style={{ maxWidth: '100%', marginLeft: 'auto' }}>
          <Text variant="heading" isFigure>
            {formatValue(value)}
          </Text>
          <Text variant="caption" weight="semibold" color="textSecondary">
            {formatChange('↑', '↓')}
          </Text>
        </Column>
      }
    />
  );
}

export function ReviewCard({ review: { ranges, rows } }: { review: Review }): ReactNode {
  const { formatDateRange } = useFormatter();
  if (rows.length === 0)
    return (
      <EmptyState
        icon="chart-timeline-variant"
        title="Nothing to review yet"
        message="Log something in any tracker, and it will be summed up here."
      />
    );
  return (
    <RowGroup>
      <Column style={{ padding: spacing.lg, paddingBottom: spacing.md }}>
        <Text variant="heading" role="heading">
          {formatDateRange(ranges.current)}
        </Text>
        <Text variant="caption" color="textSecondary">
          Compared with: {formatDateRange(ranges.previous)}
        </Text>
      </Column>
      {rows.map((row) => (
        <TrackerRow key={`${row.tracker} ${row.currency}`} row={row} />
      ))}
    </RowGroup>
  );
}
