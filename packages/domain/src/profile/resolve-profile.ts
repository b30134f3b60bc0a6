import type { Weekday } from '../dates';
import type { CurrencyCode } from '../money';
import type { Profile } from './schemas';

export const DEFAULT_PROFILE: Profile = { stepGoal: 8000, waterGoalMl: 2000, units: 'metric' };

export interface RegionalDefaults {
  currency: CurrencyCode;
  weekStart: Weekday;
}

export type ResolvedProfile = Profile & RegionalDefaults & { dayStartHour: number };

/** Fills in the settings that the user has not chosen. `profile` is null until the first pull. */
export function resolveProfile(
  profile: Profile | null,
  regionalDefaults: RegionalDefaults,
): ResolvedProfile {
  return {
    ...DEFAULT_PROFILE,
    ...profile,
    currency: profile?.currency ?? regionalDefaults.currency,
    weekStart: profile?.weekStart ?? regionalDefaults.weekStart,
    dayStartHour: profile?.dayStartHour ?? 0,
  };
}
