import {
  MINUTE_MS,
  toInstant,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type Timestamp,
} from '@all-one/domain/dates';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useRequiredContext, useServices } from './contexts';
import { useProfile } from './profile-provider';

const NowContext = createContext<Date | null>(null);
const TodayContext = createContext<LocalDate | null>(null);

export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, isForeground } = useServices();
  const { dayStartHour } = useProfile();
  const [now, setNow] = useState(() => clock.now());

  // Read every minute rather than once at midnight, because the time or time zone can change.
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleRefresh(): void {
      timeoutId = setTimeout(refreshNow, MINUTE_MS - (clock.now().getTime() % MINUTE_MS));
    }

    function refreshNow(): void {
      clearTimeout(timeoutId);
      setNow(clock.now());
      scheduleRefresh();
    }

    scheduleRefresh();
    const unsubscribe = isForeground.subscribe(refreshNow);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [clock, isForeground]);

  return (
    <NowContext value={now}>
      <TodayContext value={toLocalDate(now, dayStartHour)}>{children}</TodayContext>
    </NowContext>
  );
}

/** Re-renders every minute. */
export function useNow(): Date {
  return useRequiredContext(NowContext, 'TodayProvider');
}

/** Follows the profile's `dayStartHour`. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}

export interface EntryTime {
  loggedAt: Timestamp;
  date: LocalDate;
}

/** Returns a function that times a new entry: now, or the current time of day on `pastDate`. */
export function useEntryTimeFactory(): (pastDate?: LocalDate) => EntryTime {
  const { clock } = useServices();
  const { dayStartHour } = useProfile();
  const today = useToday();
  return (pastDate = today) => {
    const now = clock.now();
    if (pastDate === today)
      return { loggedAt: now.toISOString(), date: toLocalDate(now, dayStartHour) };
    return {
      loggedAt: toInstant(pastDate, toLocalTime(now), dayStartHour).toISOString(),
      date: pastDate,
    };
  };
}
