import { addDays, getTrailingRange, type PeriodUnit } from '@all-one/domain/dates';
import { useState } from 'react';
import { useFormatter, usePeriod, type PeriodControl } from '../../ui';

const DAY_COUNTS: Record<PeriodUnit, number> = { day: 1, week: 7, month: 30 };

/** Periods of 1, 7 or 30 days that count back from today, instead of calendar weeks and months. */
export function useTrailingPeriod(): PeriodControl & { label: string } {
  const { today, formatRelativeDate, formatDateRange } = useFormatter();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const {
    period: { endDate },
    isCurrent,
    showDate,
  } = usePeriod('day');
  const dayCount = DAY_COUNTS[unit];
  const range = getTrailingRange(endDate, dayCount);
  const nextEndDate = addDays(endDate, dayCount);
  const rangeLabel = isCurrent ? `Last ${dayCount} days` : formatDateRange(range);

  return {
    period: { unit, ...range },
    label: unit === 'day' ? formatRelativeDate(endDate) : rangeLabel,
    isCurrent,
    setUnit,
    showDate,
    showPrevious: () => showDate(addDays(endDate, -dayCount)),
    showNext: () => showDate(nextEndDate < today ? nextEndDate : today),
  };
}
