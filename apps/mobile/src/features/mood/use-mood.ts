import type { StoredRecord } from '@all-one/domain/collections';
import type { LocalDate } from '@all-one/domain/dates';
import type { Mood, MoodEntry } from '@all-one/domain/mood';
import {
  buildDiffWrite,
  buildRemoveWrite,
  buildSetWrite,
  buildUpdateWrite,
} from '@all-one/sync/store';
import { useMemo } from 'react';
import { useCommitWrites, useEntryTimeFactory, useRecords, useServices } from '../../services';
import { MOOD_LABELS } from './mood-labels';

export type StoredMoodEntry = StoredRecord<'moodEntries'>;
export type StoredMoodTag = StoredRecord<'moodTags'>;

/** Undefined while it loads, and null when `date` has no entry. */
export function useLatestMoodEntry(date: LocalDate): StoredMoodEntry | null | undefined {
  const entries = useRecords('moodEntries', { dateRange: { startDate: date, endDate: date } });
  return entries && (entries.at(-1) ?? null);
}

/** Sorted by name. */
export function useMoodTags(): StoredMoodTag[] {
  const tags = useRecords('moodTags');
  return useMemo(() => [...(tags ?? [])].sort((a, b) => a.name.localeCompare(b.name)), [tags]);
}

interface MoodActions {
  /** These two resolve to the new record's id, or to null when it was not saved. */
  logMood: (
    mood: Mood,
    details?: { date: LocalDate; note: string | undefined },
  ) => Promise<string | null>;
  createTag: (name: string) => Promise<string | null>;
  updateEntry: (
    id: string,
    versions: { before: Partial<MoodEntry>; after: Partial<MoodEntry> },
  ) => Promise<boolean>;
  deleteEntry: (id: string) => Promise<boolean>;
  renameTag: (id: string, name: string) => Promise<boolean>;
  deleteTag: (id: string) => Promise<boolean>;
}

export function useMoodActions(): MoodActions {
  const { createId } = useServices();
  const commitWrites = useCommitWrites();
  const createEntryTime = useEntryTimeFactory();

  return {
    async logMood(mood, details) {
      const write = buildSetWrite('moodEntries', createId(), {
        ...createEntryTime(details?.date),
        mood,
        note: details?.note,
      });
      return (await commitWrites([write], { undoMessage: `Logged “${MOOD_LABELS[mood]}”` }))
        ? write.id
        : null;
    },
    async createTag(name) {
      const write = buildSetWrite('moodTags', createId(), { name });
      return (await commitWrites([write])) ? write.id : null;
    },
    updateEntry: (id, versions) => commitWrites([buildDiffWrite('moodEntries', id, versions)]),
    deleteEntry: (id) =>
      commitWrites([buildRemoveWrite('moodEntries', id)], { undoMessage: 'Mood deleted' }),
    renameTag: (id, name) => commitWrites([buildUpdateWrite('moodTags', id, { name })]),
    deleteTag: (id) =>
      commitWrites([buildRemoveWrite('moodTags', id)], { undoMessage: 'Activity deleted' }),
  };
}
