import { toInstant } from '@all-one/domain/dates';
import { findTagByName, MAX_TAGS_PER_ENTRY, MOODS, type Mood } from '@all-one/domain/mood';
import { capitalizeFirstLetter } from '@all-one/domain/text';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@all-one/domain/validation';
import type { Table, TableFormat } from '../files/table';
import { RowError } from '../import-error';
import type { ParseSteps } from '../import-types';
import type { PreviewBuilder } from '../preview-builder';
import { buildImportId, createIdGenerator } from '../record-ids';
import { createDateParser } from '../values/date-parser';
import { parseTime } from '../values/time-text';

export const DAYLIO_FORMAT: TableFormat = {
  appName: 'Daylio',
  identifyingColumns: ['full_date', 'weekday', 'note_title', 'mood'],
  requiredColumns: ['full_date', 'time', 'mood', 'activities', 'note'],
};

const DEFAULT_MOODS = new Map<string, Mood>([
  ['rad', 'great'],
  ['good', 'good'],
  ['meh', 'okay'],
  ['bad', 'sad'],
  ['awful', 'bad'],
]);
const MOOD_OPTIONS = MOODS.map((value) => ({
  value,
  label: capitalizeFirstLetter(value),
})).reverse();

function resolveMood(text: string, builder: PreviewBuilder): Mood {
  const label = text.toLowerCase();
  if (!label) throw new RowError('It has no mood');
  return (
    DEFAULT_MOODS.get(label) ??
    builder.askQuestion({
      id: `mood:${label}`,
      kind: 'choice',
      prompt: `Which mood is “${label}”?`,
      options: MOOD_OPTIONS,
      suggestedAnswer: MOODS.find((mood) => mood === label) ?? 'okay',
    })
  );
}

/** Removes only the markup of Daylio's editor, so that "a < b" and "<3" stay. */
function convertToPlainText(note: string): string {
  return note
    .replace(/<br\s*\/?>|<\/(?:p|li)>/gi, '\n')
    .replace(/<li>/gi, '• ')
    .replace(/<\/?(?:b|i|u|s|p|ul|ol|em|strong|strike)>/gi, '')
    .replaceAll('&nbsp;', ' ')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&')
    .trim();
}

export function* parseDaylio(table: Table, builder: PreviewBuilder): ParseSteps {
  const getDate = table.createCellGetter('full_date');
  const getTime = table.createCellGetter('time');
  const getMood = table.createCellGetter('mood');
  const getActivities = table.createCellGetter('activities');
  const getScales = table.createCellGetter('scales');
  const getNoteTitle = table.createCellGetter('note_title');
  const getNote = table.createCellGetter('note');
  const parseDate = createDateParser(table.rows.map(getDate), builder);
  const generateId = createIdGenerator();
  const tagIdByName = new Map<string, string>();

  function addTag(name: string): string {
    const id = buildImportId('daylio', name);
    builder.records.push({ collection: 'moodTags', id, data: { name } });
    return id;
  }

  function resolveTagId(activity: string): string {
    const name = builder.truncateText(activity, MAX_NAME_LENGTH);
    const id =
      tagIdByName.get(name.toLowerCase()) ??
      findTagByName(builder.context.moodTags, name)?.id ??
      addTag(name);
    tagIdByName.set(name.toLowerCase(), id);
    return id;
  }

  yield* builder.parseRowsInBatches(table.rows, (row) => {
    table.assertCellCount(row);
    const date = parseDate(getDate(row));
    const time = parseTime(getTime(row));
    const mood = resolveMood(getMood(row), builder);
    const activities = getActivities(row)
      .split('|')
      .map((activity) => activity.trim())
      .filter(Boolean);
    if (activities.length > MAX_TAGS_PER_ENTRY)
      throw new RowError(`It has more than ${MAX_TAGS_PER_ENTRY} activities`);
    const note = [getNoteTitle(row), convertToPlainText(getNote(row)), getScales(row)]
      .filter(Boolean)
      .join('\n');
    builder.records.push({
      collection: 'moodEntries',
      id: generateId(date, time),
      data: {
        loggedAt: toInstant(date, time).toISOString(),
        date,
        mood,
        note: builder.truncateText(note, MAX_NOTE_LENGTH) || undefined,
        tagIds: activities.length > 0 ? [...new Set(activities.map(resolveTagId))] : undefined,
      },
    });
  });
}
