import { getWeekday } from '@all-one/domain/dates';
import type { Mood } from '@all-one/domain/mood';
import { buildSetWrite, type Write } from '@all-one/sync/store';
import { toTimestamp, type SampleContext } from './sample-context';

interface DayProfile {
  moods: Mood[];
  tagNames: string[];
  notes: string[];
}

const POSITIVE_DAY: DayProfile = {
  moods: ['good', 'good', 'great'],
  tagNames: ['Friends', 'Outdoors', 'Good sleep', 'Family', 'Reading', 'Study'],
  notes: [
    'Long walk by the river',
    'Dinner with friends',
    'Finished the chapter at the café',
    'Slept nine hours',
    'Sunny all afternoon',
  ],
};

const OTHER_DAY: DayProfile = {
  moods: ['okay', 'okay', 'okay', 'okay', 'sad', 'sad', 'bad', 'angry'],
  tagNames: ['Study', 'Work', 'Work', 'Chores', 'Family'],
  notes: [
    'Missed the bus again',
    'Too much to revise',
    'Headache since lunch',
    'Quiet day at home',
    'Slept badly',
  ],
};

const ENTRY_HOURS = [8, 13, 20];

/** About 2 records a day. Workout days and weekends are more often positive. */
export function generateMoodHistory({ now, dates, workoutDates, random }: SampleContext): Write[] {
  const tagNames = [...new Set([...POSITIVE_DAY.tagNames, ...OTHER_DAY.tagNames])];
  const getTagId = (name: string): string => `tag-${tagNames.indexOf(name)}`;

  const entryWrites = dates.flatMap((date) => {
    const isWeekend = [0, 6].includes(getWeekday(date));
    const positiveProbability = (workoutDates.has(date) ? 0.8 : 0.38) + (isWeekend ? 0.1 : 0);
    const profile = random.nextBoolean(positiveProbability) ? POSITIVE_DAY : OTHER_DAY;
    return ENTRY_HOURS.filter(() => random.nextBoolean(0.7))
      .map((hour) => toTimestamp(date, hour * 60 + random.nextInteger(0, 110)))
      .filter((loggedAt) => loggedAt <= now.toISOString())
      .map((loggedAt) =>
        buildSetWrite('moodEntries', random.nextUuid(), {
          loggedAt,
          date,
          mood: random.pickItem(profile.moods),
          note: random.nextBoolean(0.2) ? random.pickItem(profile.notes) : undefined,
          tagIds: random.nextBoolean(0.6)
            ? [getTagId(random.pickItem(random.nextBoolean(0.7) ? profile.tagNames : tagNames))]
            : undefined,
        }),
      );
  });
  return [
    ...tagNames.map((name) => buildSetWrite('moodTags', getTagId(name), { name })),
    ...entryWrites,
  ];
}
