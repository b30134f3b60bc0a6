import {
  calculateAttendancePercent,
  type AttendanceCounts,
  type ExclusionReason,
  type MarkStatus,
  type SkipForecast,
  type TimetableSlot,
} from '@all-one/domain/attendance';
import type { Formatter, IconName } from '../../ui';

export const STATUS_LABELS: Record<MarkStatus, string> = {
  present: 'Present',
  absent: 'Absent',
  cancelled: 'Cancelled',
};
export const STATUS_ICONS: Record<MarkStatus, IconName> = {
  present: 'check',
  absent: 'close',
  cancelled: 'cancel',
};

/** Each completes "This day is …". */
export const EXCLUSION_PHRASES: Record<ExclusionReason, string> = {
  holiday: 'a holiday',
  startingCounts: 'already in your starting counts',
};

export function formatClassCount(classCount: number, { formatCount }: Formatter): string {
  return formatCount(classCount, 'class', 'classes');
}

export function formatAttendancePercent(
  counts: AttendanceCounts,
  { formatPercent }: Formatter,
): string {
  const percent = calculateAttendancePercent(counts);
  return percent === null ? '—' : formatPercent(percent);
}

/** "9 of 10". */
export function formatAttendanceRatio(
  { presentCount, totalCount }: AttendanceCounts,
  { formatNumber }: Formatter,
): string {
  return `${formatNumber(presentCount)} of ${formatNumber(totalCount)}`;
}

export function formatClassTimes(
  { startTime, endTime, classCount }: Pick<TimetableSlot, 'startTime' | 'endTime' | 'classCount'>,
  { formatTime, formatNumber }: Formatter,
): string {
  const timeRange = `${formatTime(startTime)}–${formatTime(endTime)}`;
  return classCount === 1
    ? timeRange
    : `${timeRange} · counts\u00a0as\u00a0${formatNumber(classCount)}`;
}

export function formatSkipAnswer(
  { kind, subjects }: SkipForecast,
  { formatCount }: Formatter,
): string {
  if (kind === 'noClasses') return 'No classes to skip';
  if (kind === 'canSkip') return 'Yes, you stay on target';
  const belowTargetCount = subjects.filter(({ canSkip }) => !canSkip).length;
  return `No, ${formatCount(belowTargetCount, 'subject')} would be below target`;
}
