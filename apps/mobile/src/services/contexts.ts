import { createContext, useContext, type Context } from 'react';
import type { Services } from './services';
import type { Session } from './session-manager';

export const ServicesContext = createContext<Services | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`this component requires a ${providerName} ancestor`);
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
