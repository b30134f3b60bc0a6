import {
  getElapsedRange,
  getPeriod,
  getTrailingRange,
  type DateRange,
  type Period,
} from '@all-one/domain/dates';
import type { HabitHistory } from '@all-one/domain/habits';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormatter } from '../../ui';
import { useActiveHabitHistories } from './use-habits';

export interface HabitGridRanges {
  /** The days that each row shows as cells. */
  cellRange: DateRange;
  /** The week or month that the bars and the chart cover. */
  completionPeriod: Period;
}

export interface HabitGrid {
  ranges: HabitGridRanges;
  histories: HabitHistory[];
}

/** Keeps the previous grid while another period loads, so that the rows stay mounted and keep their streaks. */
export function useHabitGrid(period: Period): HabitGrid | undefined {
  const { today, weekStart } = useFormatter();
  const cellCount = useWindowDimensions().width < 380 ? 3 : 4;
  const ranges = useMemo(
    () => ({
      cellRange: getTrailingRange(getElapsedRange(period, today).endDate, cellCount),
      completionPeriod:
        period.unit === 'day' ? getPeriod('week', period.startDate, weekStart) : period,
    }),
    [period, today, weekStart, cellCount],
  );
  const { cellRange, completionPeriod } = ranges;
  const histories = useActiveHabitHistories({
    startDate:
      cellRange.startDate < completionPeriod.startDate
        ? cellRange.startDate
        : completionPeriod.startDate,
    endDate: completionPeriod.endDate,
  });

  const [grid, setGrid] = useState<HabitGrid>();
  if (histories && (histories !== grid?.histories || ranges !== grid.ranges))
    setGrid({ ranges, histories });
  return grid;
}
