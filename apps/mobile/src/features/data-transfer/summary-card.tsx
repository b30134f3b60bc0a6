import { sumBy } from '@all-one/domain/arrays';
import type { CollectionName } from '@all-one/domain/collections';
import { pluralizeNoun } from '@all-one/domain/numbers';
import {
  summarizeRecords,
  type ImportRecord,
  type ImportSource,
  type RecordSummary,
} from '@all-one/importers/import';
import { useMemo, type ReactNode } from 'react';
import { Card, Column, IconBadge, Row, spacing, Stat, Text, useFormatter } from '../../ui';
import { SOURCE_LABELS } from './source-labels';

/** Any other collection counts as "other items". */
const NOUNS: [CollectionName, singular: string, plural?: string][] = [
  ['habits', 'habit'],
  ['habitChecks', 'habit day'],
  ['moodEntries', 'mood'],
  ['moodTags', 'activity', 'activities'],
  ['expenses', 'expense'],
  ['goals', 'goal'],
  ['stepDays', 'day of steps', 'days of steps'],
  ['waterEntries', 'drink'],
  ['subjects', 'subject'],
  ['attendanceMarks', 'class', 'classes'],
  ['assignments', 'assignment'],
  ['workoutSessions', 'workout'],
  ['exercises', 'exercise'],
];

function listCounts(
  { countByCollection, setCount }: RecordSummary,
  recordCount: number,
): { count: number; label: string }[] {
  const counts = NOUNS.map(([collection, singular, plural]) => {
    const count = countByCollection.get(collection) ?? 0;
    return { count, label: pluralizeNoun(count, singular, plural) };
  });
  const otherCount = recordCount - sumBy(counts, ({ count }) => count);
  return [
    ...counts,
    { count: setCount, label: pluralizeNoun(setCount, 'set') },
    { count: otherCount, label: pluralizeNoun(otherCount, 'other item') },
  ].filter(({ count }) => count > 0);
}

interface SummaryCardProps {
  source: ImportSource;
  fileName: string;
  records: readonly ImportRecord[];
}

export function SummaryCard({ source, fileName, records }: SummaryCardProps): ReactNode {
  const { formatAmount, formatDate, formatNumber } = useFormatter();
  const summary = useMemo(() => summarizeRecords(records), [records]);
  const { dateRange, totalMinorByCurrency } = summary;
  const { title, icon } = SOURCE_LABELS[source];

  return (
    <Card>
      <Row gap="md">
        <IconBadge name={icon} />
        <Column fills>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {fileName}
          </Text>
        </Column>
      </Row>
      {records.length > 0 && (
        <Row wraps style={{ columnGap: spacing.xl, rowGap: spacing.sm }}>
          {listCounts(summary, records.length).map(({ count, label }) => (
            <Stat key={label} value={formatNumber(count)} label={label} color="accent" />
          ))}
          {[...totalMinorByCurrency].map(([currency, totalMinor]) => (
            <Stat
              key={currency}
              value={formatAmount(totalMinor, currency)}
              label="spent"
              color="accent"
            />
          ))}
        </Row>
      )}
      {dateRange && (
        <Text variant="label" color="textSecondary">
          {[...new Set([dateRange.startDate, dateRange.endDate])]
            .map((date) => formatDate(date, 'dayMonthYear'))
            .join(' – ')}
        </Text>
      )}
    </Card>
  );
}
