import { roundNumber } from '../numbers';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** Stored in ml, kg, cm and km respectively. */
export type Quantity = 'volume' | 'weight' | 'height' | 'distance';

export interface DisplayUnit {
  label: string;
  storedUnitsPerUnit: number;
  fractionDigitCount: number;
  /** Precise enough that every displayed value converts back to itself. */
  storedFractionDigitCount: number;
}

const DISPLAY_UNITS: Record<Quantity, Record<UnitSystem, DisplayUnit>> = {
  volume: {
    metric: {
      label: 'ml',
      storedUnitsPerUnit: 1,
      fractionDigitCount: 0,
      storedFractionDigitCount: 0,
    },
    imperial: {
      label: 'fl oz',
      storedUnitsPerUnit: 29.5735295625,
      fractionDigitCount: 1,
      storedFractionDigitCount: 0,
    },
  },
  weight: {
    metric: {
      label: 'kg',
      storedUnitsPerUnit: 1,
      fractionDigitCount: 2,
      storedFractionDigitCount: 3,
    },
    imperial: {
      label: 'lb',
      storedUnitsPerUnit: 0.45359237,
      fractionDigitCount: 2,
      storedFractionDigitCount: 3,
    },
  },
  height: {
    metric: {
      label: 'cm',
      storedUnitsPerUnit: 1,
      fractionDigitCount: 1,
      storedFractionDigitCount: 2,
    },
    imperial: {
      label: 'in',
      storedUnitsPerUnit: 2.54,
      fractionDigitCount: 1,
      storedFractionDigitCount: 2,
    },
  },
  distance: {
    metric: {
      label: 'km',
      storedUnitsPerUnit: 1,
      fractionDigitCount: 2,
      storedFractionDigitCount: 3,
    },
    imperial: {
      label: 'mi',
      storedUnitsPerUnit: 1.609344,
      fractionDigitCount: 2,
      storedFractionDigitCount: 3,
    },
  },
};

export function getDisplayUnit(quantity: Quantity, units: UnitSystem): DisplayUnit {
  return DISPLAY_UNITS[quantity][units];
}

export function toDisplayValue(storedValue: number, unit: DisplayUnit): number {
  return roundNumber(storedValue / unit.storedUnitsPerUnit, unit.fractionDigitCount);
}

export function toStoredValue(displayValue: number, unit: DisplayUnit): number {
  return roundNumber(displayValue * unit.storedUnitsPerUnit, unit.storedFractionDigitCount);
}
