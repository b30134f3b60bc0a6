import { expect, it, vi } from 'vitest';
import { findQuestion, listData, parseLines } from '../../../test/parse-text';

function parseEntry(
  { time = '20:39', mood = 'good', activities = '', title = '', note = '' },
  context = {},
) {
  return parseLines(
    [
      'full_date,date,weekday,time,mood,activities,note_title,note',
      `2026-03-02,2 March,Monday,${time},${mood},${activities},${title},"${note}"`,
    ],
    context,
  );
}

it.each([
  ['rad', 'great'],
  ['good', 'good'],
  ['meh', 'okay'],
  ['bad', 'sad'],
  ['awful', 'bad'],
])('maps the mood %s to %s', (mood, expected) => {
  expect(listData(parseEntry({ mood }), 'moodEntries')).toMatchObject([{ mood: expected }]);
});

it('asks what a custom mood means', () => {
  expect(findQuestion(parseEntry({ mood: 'Fuming' }), 'mood').prompt).toBe(
    'Which mood is “fuming”?',
  );
});

it('applies the answer for a custom mood', () => {
  expect(
    listData(
      parseEntry({ mood: 'Fuming' }, { answers: { 'mood:fuming': 'angry' } }),
      'moodEntries',
    ),
  ).toMatchObject([{ mood: 'angry' }]);
});

it.each([
  ['12:19 am', '00:19'],
  ['12:38 pm', '12:38'],
  ['6:50\u202fPM', '18:50'],
  ['7:05', '07:05'],
])('reads the time %s as %s', (time, expected) => {
  expect(listData(parseEntry({ time }), 'moodEntries')).toMatchObject([
    { loggedAt: `2026-03-02T${expected}:00.000Z` },
  ]);
});

it('keeps the written date east of UTC', () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');

  expect(listData(parseEntry({ time: '01:00' }), 'moodEntries')).toMatchObject([
    { date: '2026-03-02', loggedAt: '2026-03-01T16:00:00.000Z' },
  ]);
});

it('creates a tag for each activity', () => {
  expect(listData(parseEntry({ activities: 'walk | good meal ' }), 'moodTags')).toEqual([
    { name: 'walk' },
    { name: 'good meal' },
  ]);
});

it('reuses an existing tag of the same name', () => {
  expect(
    parseEntry({ activities: 'walk' }, { moodTags: [{ id: 'tag-1', name: 'Walk' }] }).records,
  ).toMatchObject([{ data: { tagIds: ['tag-1'] } }]);
});

it('converts the title and the markup of a note to plain text', () => {
  expect(
    listData(parseEntry({ title: 'Trip', note: '<b>Sun</b><br>I <3 it' }), 'moodEntries'),
  ).toMatchObject([{ note: 'Trip\nSun\nI <3 it' }]);
});

it('truncates a long note before a surrogate pair, with a warning', () => {
  expect(parseEntry({ note: `${'a'.repeat(1999)}😀` })).toMatchObject({
    records: [{ data: { note: 'a'.repeat(1999) } }],
    warnings: [expect.stringContaining('shortened')],
  });
});
