import { toDisplayValue } from '@all-one/domain/units';
import { formatDuration, type ExerciseSet, type RecordMetric } from '@all-one/domain/workouts';
import { useDisplayUnit } from '../../services';
import { useFormatter } from '../../ui';

interface WorkoutFormatter {
  weightUnitLabel: string;
  /** In the display unit, without its label. */
  formatVolume: (volumeKg: number) => string;
  toDisplayMetric: (storedValue: number, metric: RecordMetric) => number;
  formatMetric: (storedValue: number, metric: RecordMetric) => string;
  /** "60 kg × 8", "12 reps", "1:30" or "5 km · 28:00". */
  formatSet: (set: ExerciseSet) => string;
}

export function useWorkoutFormatter(): WorkoutFormatter {
  const { formatNumber, formatQuantity, formatCount } = useFormatter();
  const weightUnit = useDisplayUnit('weight');
  const distanceUnit = useDisplayUnit('distance');

  function toDisplayMetric(storedValue: number, metric: RecordMetric): number {
    if (metric === 'repCount' || metric === 'durationSeconds') return storedValue;
    return toDisplayValue(storedValue, metric === 'distanceKm' ? distanceUnit : weightUnit);
  }

  function formatMetric(storedValue: number, metric: RecordMetric): string {
    const value = toDisplayMetric(storedValue, metric);
    switch (metric) {
      case 'repCount':
        return formatCount(value, 'rep');
      case 'durationSeconds':
        return formatDuration(value);
      case 'distanceKm':
        return formatQuantity(value, distanceUnit);
      case 'weightKg':
        return formatQuantity(value, weightUnit);
      case 'oneRepMaxKg':
        return `${formatNumber(value, 1)} ${weightUnit.label}`;
    }
  }

  function formatSet({ weightKg, repCount, distanceKm, durationSeconds }: ExerciseSet): string {
    if (weightKg && repCount)
      return `${formatMetric(weightKg, 'weightKg')} × ${formatNumber(repCount)}`;
    return [
      weightKg && formatMetric(weightKg, 'weightKg'),
      repCount && formatMetric(repCount, 'repCount'),
      distanceKm && formatMetric(distanceKm, 'distanceKm'),
      durationSeconds && formatDuration(durationSeconds),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return {
    weightUnitLabel: weightUnit.label,
    formatVolume: (volumeKg) => formatNumber(toDisplayValue(volumeKg, weightUnit)),
    toDisplayMetric,
    formatMetric,
    formatSet,
  };
}
