import { calculateWaterDay } from '@all-one/domain/water';
import { useState, type ReactNode } from 'react';
import { useIsFirstPullComplete, useRecords, useToday } from '../../services';
import {
  buildDateSections,
  EmptyState,
  IconButton,
  PeriodSelector,
  Screen,
  SectionedList,
  useFormatter,
  usePeriod,
} from '../../ui';
import { useWaterSettings } from './use-water';
import { WaterChartCard } from './water-chart-card';
import { WaterDayCard } from './water-day-card';
import { WaterEntryRow } from './water-entry-row';
import { WaterGoalSheet } from './water-goal-sheet';

export function WaterScreen(): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const isFirstPullComplete = useIsFirstPullComplete();
  const [isGoalSheetOpen, setIsGoalSheetOpen] = useState(false);
  const periodControl = usePeriod('day');
  const { period } = periodControl;
  const settings = useWaterSettings();
  const entries = useRecords('waterEntries', { dateRange: period, order: 'descending' });

  const sections =
    entries &&
    settings &&
    buildDateSections(entries, formatter, (entriesOfDate, date) =>
      formatter.formatQuantity(
        calculateWaterDay(date, entriesOfDate, settings).volume,
        settings.unit,
      ),
    );

  return (
    <Screen
      title="Water"
      accent="water"
      actions={
        <IconButton
          icon="tune-variant"
          accessibilityLabel="Change water goal"
          disabled={!isFirstPullComplete}
          onPress={() => setIsGoalSheetOpen(true)}
        />
      }
    >
      <SectionedList
        header={
          settings && (
            <>
              <WaterDayCard
                date={period.unit === 'day' ? period.startDate : today}
                settings={settings}
              />
              <PeriodSelector control={periodControl} />
              {entries && <WaterChartCard period={period} entries={entries} settings={settings} />}
            </>
          )
        }
        sections={sections}
        renderItem={(entry) => <WaterEntryRow entry={entry} />}
        emptyState={
          <EmptyState
            icon="cup-water"
            title="No water logged"
            message="Tap an amount above to add a drink."
          />
        }
      />
      {isGoalSheetOpen && <WaterGoalSheet onClose={() => setIsGoalSheetOpen(false)} />}
    </Screen>
  );
}
