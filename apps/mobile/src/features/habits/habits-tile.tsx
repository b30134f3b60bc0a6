import { summarizeHabitsToday, type HabitDaySummary } from '@all-one/domain/habits';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { SegmentedProgressBar, Tile, useFormatter, type TileSummary } from '../../ui';
import { useActiveHabitHistories } from './use-habits';

export function HabitsTile(): ReactNode {
  const navigation = useAppNavigation();
  const { formatNumber, today, weekStart } = useFormatter();
  const histories = useActiveHabitHistories({ startDate: today, endDate: today });
  const summary = histories && summarizeHabitsToday(histories, { today, weekStart });

  function formatSummary({ doneCount, dueCount, requiredCount }: HabitDaySummary): TileSummary {
    if (requiredCount === 0)
      return {
        value: formatNumber(0),
        suffix: 'due today',
        caption: histories?.length ? 'A day off' : 'Add your first habit',
      };
    return {
      value: formatNumber(doneCount),
      suffix: `of ${formatNumber(requiredCount)} done`,
      caption: `${dueCount === 0 ? 'Nothing' : formatNumber(dueCount)} left today`,
    };
  }

  return (
    <Tile
      tracker="habits"
      onPress={() => navigation.navigate('Habits')}
      summary={summary && formatSummary(summary)}
      chart={
        summary && (
          <SegmentedProgressBar doneCount={summary.doneCount} totalCount={summary.requiredCount} />
        )
      }
    />
  );
}
