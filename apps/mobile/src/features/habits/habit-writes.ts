import type { StoredRecord } from '@all-one/domain/collections';
import type { LocalDate } from '@all-one/domain/dates';
import {
  buildHabitDateId,
  type Habit,
  type HabitCheck,
  type HabitHistory,
} from '@all-one/domain/habits';
import {
  buildDiffWrite,
  buildRemoveWrite,
  buildSetWrite,
  buildUpdateWrite,
  type DataStore,
  type Write,
} from '@all-one/sync/store';
import { buildCascadeRemoveWrites } from '../../services/cascade-remove-writes';

export type CheckFields = Pick<HabitCheck, 'amount' | 'isSkipped'>;

export interface HabitEdit {
  habitId: string;
  /** The first day that the edit applies to. */
  date: LocalDate;
  before: Partial<Habit>;
  after: Partial<Habit>;
}

export function buildHabitCheckWrite(
  habitId: string,
  date: LocalDate,
  fields: CheckFields = {},
): Write {
  return buildSetWrite('habitChecks', buildHabitDateId(habitId, date), {
    habitId,
    date,
    ...fields,
  });
}

/** Completes any habit in one tap. An `atLeast` target logs its amount. */
export function buildHabitDoneWrite({ id, target }: HabitHistory['habit'], date: LocalDate): Write {
  return buildHabitCheckWrite(
    id,
    date,
    target?.comparison === 'atLeast' ? { amount: target.amount } : {},
  );
}

export function buildHabitUncheckWrite(habitId: string, date: LocalDate): Write {
  return buildRemoveWrite('habitChecks', buildHabitDateId(habitId, date));
}

/** The first edit on a date also records the stored rules, which the earlier days keep. */
export async function buildHabitEditWrites(
  dataStore: DataStore,
  { habitId, date, ...versions }: HabitEdit,
): Promise<Write[]> {
  const changeId = buildHabitDateId(habitId, date);
  const updateWrite = buildDiffWrite('habits', habitId, versions);
  const habit = await dataStore.getRecord('habits', habitId);
  if (!habit || serializeRules(versions.before) === serializeRules(versions.after))
    return [updateWrite];
  if (await dataStore.getRecord('habitChanges', changeId)) return [updateWrite];

  const { schedule, target, isArchived } = habit;
  return [
    buildSetWrite('habitChanges', changeId, {
      habitId,
      date,
      previousRules: { schedule, target, isArchived },
    }),
    updateWrite,
  ];
}

function serializeRules({ schedule, target, isArchived }: Partial<Habit>): string {
  return JSON.stringify([schedule, target, isArchived]);
}

export function buildHabitOrderWrites(orderedHabits: readonly StoredRecord<'habits'>[]): Write[] {
  return orderedHabits.flatMap((habit, sortIndex) =>
    habit.sortIndex === sortIndex ? [] : [buildUpdateWrite('habits', habit.id, { sortIndex })],
  );
}

export async function buildHabitRemoveWrites(
  dataStore: DataStore,
  habitId: string,
): Promise<Write[]> {
  const writes = await buildCascadeRemoveWrites(dataStore, {
    collection: 'habits',
    id: habitId,
    childCollections: ['habitChecks', 'habitChanges'],
  });
  // A reminder shares its habit's id and has no parent field.
  return [...writes, buildRemoveWrite('habitReminders', habitId)];
}
