import { PROFILE_ID, resolveProfile, type ResolvedProfile } from '@all-one/domain/profile';
import { getDisplayUnit, type DisplayUnit, type Quantity } from '@all-one/domain/units';
import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useRequiredContext } from './contexts';
import { useDeviceLocale } from './use-device-state';
import { useRecord } from './use-records';

const ProfileContext = createContext<ResolvedProfile | null>(null);

export function ProfileProvider({ children }: PropsWithChildren): ReactNode {
  const { currency, weekStart } = useDeviceLocale();
  const storedProfile = useRecord('profile', PROFILE_ID);
  const profile = useMemo(
    () => resolveProfile(storedProfile ?? null, { currency, weekStart }),
    [storedProfile, currency, weekStart],
  );
  if (storedProfile === undefined) return null;
  return <ProfileContext value={profile}>{children}</ProfileContext>;
}

export function useProfile(): ResolvedProfile {
  return useRequiredContext(ProfileContext, 'ProfileProvider');
}

export function useDisplayUnit(quantity: Quantity): DisplayUnit {
  return getDisplayUnit(quantity, useProfile().units);
}
