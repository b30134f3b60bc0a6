import {
  getElapsedRange,
  getPeriod,
  isDateInRange,
  shiftPeriod,
  type LocalDate,
  type Period,
  type PeriodUnit,
} from '@all-one/domain/dates';
import { useMemo, useState } from 'react';
import { useFormatter } from '../format';

export interface PeriodControl {
  period: Period;
  /** Whether `period` contains today. */
  isCurrent: boolean;
  setUnit: (unit: PeriodUnit) => void;
  showPrevious: () => void;
  showNext: () => void;
  showDate: (date: LocalDate) => void;
}

export function usePeriod(initialUnit: PeriodUnit): PeriodControl {
  const { today, weekStart } = useFormatter();
  const [unit, setUnit] = useState(initialUnit);
  // Null follows today, so that the current period advances at midnight.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const period = useMemo(
    () => getPeriod(unit, selectedDate ?? today, weekStart),
    [unit, selectedDate, today, weekStart],
  );

  function showPeriod(nextPeriod: Period): void {
    if (isDateInRange(today, nextPeriod)) setSelectedDate(null);
    else
      setSelectedDate(
        nextPeriod.startDate > today
          ? nextPeriod.startDate
          : getElapsedRange(nextPeriod, today).endDate,
      );
  }

  return {
    period,
    isCurrent: isDateInRange(today, period),
    setUnit,
    showPrevious: () => showPeriod(shiftPeriod(period, -1)),
    showNext: () => showPeriod(shiftPeriod(period, 1)),
    showDate: (date) => setSelectedDate(date === today ? null : date),
  };
}
