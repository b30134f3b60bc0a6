import { addDays, listDates, toInstant, toLocalDate, type LocalDate } from '../dates';

/** Android keeps 10 days of steps. iOS keeps 7, and returns what it has of a longer range. */
const SENSOR_HISTORY_DAY_COUNT = 10;

/** The interval whose steps belong to `date`. */
export interface QueryWindow {
  date: LocalDate;
  startTimeMs: number;
  endTimeMs: number;
}

function getMidnightMs(date: LocalDate): number {
  return toInstant(date, '00:00').getTime();
}

function getFirstWindow(lastWindow: QueryWindow | null, now: Date): QueryWindow {
  const oldestDate = addDays(toLocalDate(now), 1 - SENSOR_HISTORY_DAY_COUNT);
  // lastWindow ends after `now` when the clock has been set back.
  if (lastWindow && lastWindow.date >= oldestDate && lastWindow.endTimeMs <= now.getTime())
    return lastWindow;
  const startTimeMs = getMidnightMs(oldestDate);
  return { date: oldestDate, startTimeMs, endTimeMs: startTimeMs };
}

/**
 * One window a day, from `lastWindow` to `now`. `lastWindow` keeps its start and never shrinks, and
 * each later window starts where the previous one ends, so a time-zone change counts no step twice.
 */
export function planQueryWindows(lastWindow: QueryWindow | null, now: Date): QueryWindow[] {
  const firstWindow = getFirstWindow(lastWindow, now);
  const today = toLocalDate(now);
  // After a flight west, today can precede a date that already has steps.
  const endDate = today > firstWindow.date ? today : firstWindow.date;

  const windows: QueryWindow[] = [];
  for (const date of listDates({ startDate: firstWindow.date, endDate })) {
    const startTimeMs = windows.at(-1)?.endTimeMs ?? firstWindow.startTimeMs;
    const endTimeMs =
      date === endDate
        ? now.getTime()
        : Math.max(getMidnightMs(addDays(date, 1)), firstWindow.endTimeMs);
    windows.push({ date, startTimeMs, endTimeMs });
  }
  return windows;
}
