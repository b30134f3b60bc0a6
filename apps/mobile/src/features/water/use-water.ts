import type { StoredRecord } from '@all-one/domain/collections';
import type { LocalDate } from '@all-one/domain/dates';
import { toDisplayValue, toStoredValue } from '@all-one/domain/units';
import {
  calculateWaterDay,
  type WaterDay,
  type WaterEntry,
  type WaterSettings,
} from '@all-one/domain/water';
import { buildDiffWrite, buildRemoveWrite, buildSetWrite } from '@all-one/sync/store';
import {
  useCommitWrites,
  useDailyGoalHistory,
  useDisplayUnit,
  useEntryTimeFactory,
  useRecords,
  useServices,
} from '../../services';
import { useFormatter } from '../../ui';

export function useWaterSettings(): WaterSettings | undefined {
  const unit = useDisplayUnit('volume');
  const goalHistory = useDailyGoalHistory('waterGoalMl');
  return goalHistory && { unit, goalHistory };
}

export function useWaterDay(
  date: LocalDate,
  settings: WaterSettings | undefined,
): WaterDay | undefined {
  const entries = useRecords('waterEntries', { dateRange: { startDate: date, endDate: date } });
  return entries && settings && calculateWaterDay(date, entries, settings);
}

interface WaterActions {
  /** `volume` is in the display unit. */
  logWater: (volume: number, date?: LocalDate) => Promise<boolean>;
  updateEntry: (
    id: string,
    versions: { before: WaterEntry; after: WaterEntry },
  ) => Promise<boolean>;
  deleteEntry: (entry: StoredRecord<'waterEntries'>) => Promise<boolean>;
}

export function useWaterActions(): WaterActions {
  const { createId } = useServices();
  const { formatQuantity } = useFormatter();
  const commitWrites = useCommitWrites();
  const createEntryTime = useEntryTimeFactory();
  const unit = useDisplayUnit('volume');

  return {
    logWater(volume, date) {
      const entry = { ...createEntryTime(date), volumeMl: toStoredValue(volume, unit) };
      return commitWrites([buildSetWrite('waterEntries', createId(), entry)], {
        undoMessage: `Added ${formatQuantity(volume, unit)}`,
      });
    },
    updateEntry: (id, versions) => commitWrites([buildDiffWrite('waterEntries', id, versions)]),
    deleteEntry({ id, volumeMl }) {
      const undoMessage = `Deleted ${formatQuantity(toDisplayValue(volumeMl, unit), unit)}`;
      return commitWrites([buildRemoveWrite('waterEntries', id)], { undoMessage });
    },
  };
}
