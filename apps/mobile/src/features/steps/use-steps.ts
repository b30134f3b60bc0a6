import type { DateRange } from '@all-one/domain/dates';
import {
  calculateStepStreak,
  estimateDistanceKm,
  estimateKcal,
  listStepTotals,
  type SourcedStepCount,
  type StepTotal,
} from '@all-one/domain/steps';
import { toDisplayValue } from '@all-one/domain/units';
import { useStore } from 'zustand';
import {
  useDailyGoalHistory,
  useDisplayUnit,
  useProfile,
  useRecords,
  useTrailingStreak,
} from '../../services';
import { useFormatter } from '../../ui';
import type { SensorState } from './sensor-recorder';
import { useStepTracking } from './step-tracking-provider';
import { useCalendarToday } from './use-calendar-today';

export function useSensorState<Field extends keyof SensorState>(field: Field): SensorState[Field] {
  return useStore(useStepTracking().sensorRecorder.state, (state) => state[field]);
}

function useLiveCounts(): SourcedStepCount[] {
  const liveCount = useSensorState('liveCount');
  return liveCount ? [{ ...liveCount, source: 'sensor' }] : [];
}

/** One total for each date in `range`, including live steps. */
export function useStepTotals(range: DateRange): StepTotal[] | undefined {
  const goalHistory = useDailyGoalHistory('stepGoal');
  const stepDays = useRecords('stepDays', { dateRange: range });
  const liveCounts = useLiveCounts();
  return (
    stepDays && goalHistory && listStepTotals([...stepDays, ...liveCounts], range, goalHistory)
  );
}

export function useStepStreak(): number | undefined {
  const today = useCalendarToday();
  const goalHistory = useDailyGoalHistory('stepGoal');
  const liveCounts = useLiveCounts();
  return useTrailingStreak('stepDays', today, (stepDays) =>
    goalHistory ? calculateStepStreak([...stepDays, ...liveCounts], today, goalHistory) : 0,
  );
}

interface StepEstimates {
  distanceText: string;
  distanceUnitLabel: string;
  kcalText: string;
}

export function useStepEstimates(stepCount: number): StepEstimates {
  const { formatNumber } = useFormatter();
  const { heightCm, weightKg } = useProfile();
  const unit = useDisplayUnit('distance');
  return {
    distanceText: formatNumber(toDisplayValue(estimateDistanceKm(stepCount, heightCm), unit), 1),
    distanceUnitLabel: unit.label,
    kcalText: formatNumber(estimateKcal(stepCount, weightKg)),
  };
}
