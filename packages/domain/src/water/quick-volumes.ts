import type { UnitSystem } from '../units';

/** The one-tap amounts, in ml or fl oz. */
export const QUICK_VOLUMES: Record<UnitSystem, readonly number[]> = {
  metric: [100, 250, 500, 1000],
  imperial: [8, 12, 16, 32],
};

/** The amount offered where only one button fits, in ml or fl oz. */
export const DEFAULT_VOLUME: Record<UnitSystem, number> = { metric: 250, imperial: 8 };
