import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useRecordCount, useToday } from '../../services';
import { EmptyState, IconButton, PeriodSelector, Screen, SectionedList, usePeriod } from '../../ui';
import { HabitDaySheet, type HabitDaySelection } from './habit-day-sheet';
import { HabitGridHeader } from './habit-grid-header';
import { HabitRow } from './habit-row';
import { HabitsChartCard, HabitsTodayCard } from './habits-summary-cards';
import { useHabitGrid } from './use-habit-grid';
import { useActiveHabitHistories } from './use-habits';

export function HabitsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const periodControl = usePeriod('week');
  const today = useToday();
  // Queries run in subscription order, so this one precedes the rows and their whole-history queries.
  const currentHistories = useActiveHabitHistories({ startDate: today, endDate: today });
  const habitCount = useRecordCount('habits');
  const grid = useHabitGrid(periodControl.period);
  const [selection, setSelection] = useState<HabitDaySelection | null>(null);
  const hasActiveHabits = grid !== undefined && grid.histories.length > 0;
  const items = grid?.histories.map((history, index) => ({
    id: history.habit.id,
    history,
    isFirst: index === 0,
  }));
  const newHabitAction = { label: 'New habit', onPress: () => navigation.navigate('HabitForm') };

  return (
    <Screen
      title="Habits"
      accent="habits"
      actions={
        Boolean(habitCount) && (
          <IconButton
            icon="playlist-edit"
            accessibilityLabel="Reorder or restore habits"
            onPress={() => navigation.navigate('OrganizeHabits')}
          />
        )
      }
      floatingButton={hasActiveHabits ? newHabitAction : undefined}
    >
      <SectionedList
        header={
          hasActiveHabits && (
            <>
              <HabitsTodayCard histories={currentHistories} />
              <PeriodSelector control={periodControl} />
            </>
          )
        }
        sections={items && [{ key: 'habits', items }]}
        renderItem={({ history, isFirst }) =>
          grid && (
            <>
              {isFirst && (
                <HabitGridHeader
                  habitCount={grid.histories.length}
                  cellRange={grid.ranges.cellRange}
                />
              )}
              <HabitRow history={history} ranges={grid.ranges} onEditDay={setSelection} />
            </>
          )
        }
        footer={hasActiveHabits && <HabitsChartCard grid={grid} />}
        emptyState={
          <EmptyState
            icon="calendar-check"
            title={habitCount ? 'All habits are archived' : 'No habits yet'}
            message="Add something you want to do regularly, then check it off each day."
            action={newHabitAction}
          />
        }
      />
      {selection && <HabitDaySheet {...selection} onClose={() => setSelection(null)} />}
    </Screen>
  );
}
