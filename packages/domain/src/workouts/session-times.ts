import { HOUR_MS, MINUTE_MS } from '../dates';
import type { WorkoutSession } from './schemas';

const MAX_WORKOUT_DURATION_MS = 6 * HOUR_MS;

type SessionTimes = Pick<WorkoutSession, 'startedAt' | 'finishedAt'>;

/** Judged by elapsed time and not by date, because a workout can continue past midnight. */
export function isWorkoutInProgress({ startedAt, finishedAt }: SessionTimes, now: Date): boolean {
  if (!startedAt || finishedAt) return false;
  return now.getTime() - Date.parse(startedAt) < MAX_WORKOUT_DURATION_MS;
}

/** 0 when the start or the end is not known. */
export function getDurationMinutes({ startedAt, finishedAt }: SessionTimes): number {
  if (!startedAt || !finishedAt) return 0;
  return Math.max(0, Math.round((Date.parse(finishedAt) - Date.parse(startedAt)) / MINUTE_MS));
}

/** The session's times when it starts at `startTime` and keeps its duration. */
export function moveSessionStart(session: SessionTimes, startTime: Date): SessionTimes {
  const endTime = new Date(startTime.getTime() + getDurationMinutes(session) * MINUTE_MS);
  return {
    startedAt: startTime.toISOString(),
    finishedAt: session.finishedAt && endTime.toISOString(),
  };
}
