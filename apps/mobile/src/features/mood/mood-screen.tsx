import type { LocalDate } from '@all-one/domain/dates';
import { useState, type ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import { useRecords, useToday } from '../../services';
import {
  buildDateSections,
  EmptyState,
  IconButton,
  PeriodSelector,
  Screen,
  SectionedList,
  SegmentedControl,
  useFormatter,
  usePeriod,
} from '../../ui';
import { MoodCalendar } from './mood-calendar';
import { MoodDistributionCard } from './mood-distribution-card';
import { MoodEntryRow } from './mood-entry-row';
import { MoodLogCard } from './mood-log-card';
import { useMoodTags } from './use-mood';

const RECENT_ENTRY_COUNT = 30;

type ListScope = 'recent' | 'period';

export function MoodScreen({ navigation }: RouteProps<'Mood'>): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const tags = useMoodTags();
  const periodControl = usePeriod('week');
  const { period } = periodControl;
  const periodLabel = formatter.formatPeriod(period);
  const periodEntries = useRecords('moodEntries', { dateRange: period, order: 'descending' });
  const recentEntries = useRecords('moodEntries', {
    order: 'descending',
    limit: RECENT_ENTRY_COUNT,
  });

  // The list follows the selector once it has left the current week, unless the user has chosen otherwise.
  const [scopeByPeriod, setScopeByPeriod] = useState<Record<string, ListScope>>({});
  const listScope =
    scopeByPeriod[periodLabel] ??
    (periodControl.isCurrent && period.unit === 'week' ? 'recent' : 'period');
  const listedEntries = listScope === 'recent' ? recentEntries : periodEntries;

  function showDay(date: LocalDate): void {
    periodControl.setUnit('day');
    periodControl.showDate(date);
  }

  return (
    <Screen
      title="Mood"
      accent="mood"
      actions={
        <>
          <IconButton
            icon="magnify"
            accessibilityLabel="Search notes"
            onPress={() => navigation.navigate('MoodSearch')}
          />
          <IconButton
            icon="chart-bar"
            accessibilityLabel="Year in moods"
            onPress={() => navigation.navigate('MoodYear')}
          />
        </>
      }
    >
      <SectionedList
        header={
          <>
            <MoodLogCard date={period.unit === 'day' ? period.startDate : today} />
            <PeriodSelector control={periodControl} />
            {period.unit !== 'day' && (
              <MoodCalendar range={period} entries={periodEntries ?? []} onPressDate={showDay} />
            )}
            {periodEntries && periodEntries.length > 0 && (
              <MoodDistributionCard title={periodLabel} entries={periodEntries} />
            )}
            {recentEntries && recentEntries.length > 0 && (
              <SegmentedControl<ListScope>
                options={[
                  { value: 'recent', label: `Last ${RECENT_ENTRY_COUNT} entries` },
                  { value: 'period', label: periodLabel },
                ]}
                value={listScope}
                onChange={(scope) => setScopeByPeriod({ [periodLabel]: scope })}
              />
            )}
          </>
        }
        sections={listedEntries && buildDateSections(listedEntries, formatter)}
        renderItem={(entry) => <MoodEntryRow entry={entry} tags={tags} />}
        emptyState={
          <EmptyState
            icon="emoticon-outline"
            title="No moods logged"
            message="Tap a face above to log how you feel."
          />
        }
      />
    </Screen>
  );
}
