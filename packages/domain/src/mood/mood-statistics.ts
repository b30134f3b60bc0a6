import { groupBy, sumBy } from '../arrays';
import { getWeekday, listWeekdays, type LocalDate, type Weekday } from '../dates';
import { MOODS, type Mood, type MoodEntry } from './schemas';

export interface MoodDistribution {
  countByMood: Record<Mood, number>;
  entryCount: number;
  /** Entries that are good or great. */
  positiveCount: number;
}

export function isPositiveMood(mood: Mood): boolean {
  return mood === 'good' || mood === 'great';
}

export function calculateMoodDistribution(entries: readonly MoodEntry[]): MoodDistribution {
  const countByMood = { angry: 0, bad: 0, sad: 0, okay: 0, good: 0, great: 0 };
  for (const { mood } of entries) countByMood[mood] += 1;
  return {
    countByMood,
    entryCount: entries.length,
    positiveCount: entries.filter(({ mood }) => isPositiveMood(mood)).length,
  };
}

/** Of the moods logged on each day, the one nearest to their mean level. A tie goes to the later entry. */
export function calculateDailyMoods(entries: readonly MoodEntry[]): Map<LocalDate, Mood> {
  const moodByDate = new Map<LocalDate, Mood>();
  for (const [date, entriesOfDate] of groupBy(entries, (entry) => entry.date)) {
    const meanLevel =
      sumBy(entriesOfDate, ({ mood }) => MOODS.indexOf(mood)) / entriesOfDate.length;
    const getDistance = ({ mood }: MoodEntry): number => Math.abs(MOODS.indexOf(mood) - meanLevel);
    const [nearestEntry] = entriesOfDate.sort(
      (a, b) => getDistance(a) - getDistance(b) || (a.loggedAt < b.loggedAt ? 1 : -1),
    );
    if (nearestEntry) moodByDate.set(date, nearestEntry.mood);
  }
  return moodByDate;
}

export function listWeekdayDistributions(
  entries: readonly MoodEntry[],
  weekStart: Weekday,
): (MoodDistribution & { weekday: Weekday })[] {
  const entriesByWeekday = groupBy(entries, (entry) => getWeekday(entry.date));
  return listWeekdays(weekStart).map((weekday) => ({
    weekday,
    ...calculateMoodDistribution(entriesByWeekday.get(weekday) ?? []),
  }));
}

/** Most used first. The id of a deleted tag, which entries may still hold, is ignored. */
export function listTagDistributions<Tag extends { id: string }>(
  entries: readonly MoodEntry[],
  tags: readonly Tag[],
): (MoodDistribution & { tag: Tag })[] {
  const taggedEntries = entries.flatMap(
    (entry) => entry.tagIds?.map((tagId) => ({ ...entry, tagId })) ?? [],
  );
  const entriesByTagId = groupBy(taggedEntries, (entry) => entry.tagId);
  return tags
    .map((tag) => ({ tag, ...calculateMoodDistribution(entriesByTagId.get(tag.id) ?? []) }))
    .sort((a, b) => b.entryCount - a.entryCount);
}
