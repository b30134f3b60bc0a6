import type { StoredRecord } from '@all-one/domain/collections';

export type MoodRoutes = {
  Mood: undefined;
  MoodEntryForm: { entry: StoredRecord<'moodEntries'> };
  MoodYear: undefined;
  MoodSearch: undefined;
};
