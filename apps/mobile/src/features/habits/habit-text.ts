import { listWeekdays } from '@all-one/domain/dates';
import {
  getScheduleKind,
  HABIT_AMOUNT_FRACTION_DIGIT_COUNT,
  inflectUnit,
  type HabitDay,
  type HabitDayStatus,
  type HabitRules,
  type HabitSchedule,
  type HabitTarget,
  type ScheduleKind,
} from '@all-one/domain/habits';
import type { Formatter } from '../../ui';

export const SCHEDULE_LABELS: Record<ScheduleKind, string> = {
  daily: 'Daily',
  weekdays: 'Weekdays',
  chosenDays: 'Chosen days',
  timesPerWeek: 'Times a week',
};
export const COMPARISON_LABELS: Record<HabitTarget['comparison'], string> = {
  atLeast: 'At least',
  atMost: 'At most',
};

const STATUS_LABELS: Record<HabitDayStatus, string> = {
  done: 'done',
  skipped: 'skipped',
  missed: 'missed',
  open: 'not done',
  unscheduled: 'not scheduled',
};

function formatSchedule(schedule: HabitSchedule, formatter: Formatter): string {
  if (schedule.timesPerWeek === 1) return 'Once a week';
  if (schedule.timesPerWeek) return `${formatter.formatNumber(schedule.timesPerWeek)} times a week`;
  const kind = getScheduleKind(schedule);
  if (kind !== 'chosenDays') return SCHEDULE_LABELS[kind];
  return listWeekdays(formatter.weekStart)
    .filter((weekday) => schedule.weekdays.includes(weekday))
    .map((weekday) => formatter.formatWeekday(weekday, 'weekday'))
    .join(', ');
}

export function formatHabitAmount(
  amount: number,
  unit: string | undefined,
  formatter: Formatter,
): string {
  return `${formatter.formatNumber(amount, HABIT_AMOUNT_FRACTION_DIGIT_COUNT)} ${inflectUnit(unit ?? '', amount)}`.trim();
}

export function formatTarget(
  { comparison, amount, unit }: HabitTarget,
  formatter: Formatter,
): string {
  return `${COMPARISON_LABELS[comparison]} ${formatHabitAmount(amount, unit, formatter)}`;
}

/** "Weekdays · At least 20 pages". */
export function formatRules({ schedule, target }: HabitRules, formatter: Formatter): string {
  const scheduleText = formatSchedule(schedule, formatter);
  return target ? `${scheduleText} · ${formatTarget(target, formatter)}` : scheduleText;
}

/** For screen readers: "12 pages, missed". */
export function formatDayStatus({ status, check, rules }: HabitDay, formatter: Formatter): string {
  if (check?.amount === undefined) return STATUS_LABELS[status];
  return `${formatHabitAmount(check.amount, rules.target?.unit, formatter)}, ${STATUS_LABELS[status]}`;
}
