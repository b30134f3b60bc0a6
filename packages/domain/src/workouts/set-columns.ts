import { getDisplayUnit, type DisplayUnit, type UnitSystem } from '../units';
import type { SetField, SetMeasure } from './schemas';
import { getRequiredField } from './sets';

export interface SetColumn {
  field: SetField;
  unit: DisplayUnit;
  /** Whether a completed set must have this value. */
  isRequired: boolean;
}

const WHOLE_UNIT = { storedUnitsPerUnit: 1, fractionDigitCount: 0, storedFractionDigitCount: 0 };
const REPS: DisplayUnit = { ...WHOLE_UNIT, label: 'reps' };
const SECONDS: DisplayUnit = { ...WHOLE_UNIT, label: 'sec' };
const MINUTES: DisplayUnit = {
  ...WHOLE_UNIT,
  label: 'min',
  storedUnitsPerUnit: 60,
  fractionDigitCount: 2,
};

/** The values that the user types for each set, in the order shown. */
export function listSetColumns(units: UnitSystem, measure: SetMeasure = 'reps'): SetColumn[] {
  const buildColumn = (field: SetField, unit: DisplayUnit): SetColumn => ({
    field,
    unit,
    isRequired: field === getRequiredField(measure),
  });
  const weightColumn = buildColumn('weightKg', getDisplayUnit('weight', units));
  switch (measure) {
    case 'reps':
      return [weightColumn, buildColumn('repCount', REPS)];
    case 'duration':
      return [weightColumn, buildColumn('durationSeconds', SECONDS)];
    case 'distance':
      return [
        buildColumn('distanceKm', getDisplayUnit('distance', units)),
        buildColumn('durationSeconds', MINUTES),
      ];
  }
}
