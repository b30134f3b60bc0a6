import { expect, it } from 'vitest';
import { findQuestion, listData, parseLines } from '../../../test/parse-text';

function parseDates(dateTexts, context = {}) {
  const preview = parseLines(
    ['Date,Amount', ...dateTexts.map((text) => `"${text}",-1.00`)],
    context,
  );
  return {
    dates: listData(preview, 'expenses').map(({ date }) => date),
    question: findQuestion(preview, 'dateOrder'),
    skippedRows: preview.skippedRows,
  };
}

it.each([
  '2026-03-14',
  '2026/3/14',
  '20260314',
  '14.03.2026',
  '3/14/2026',
  '14-Mar-26',
  '14MAR2026',
  'March 14th, 2026',
  'Sat, 14 Mar 2026',
  '14. März 2026',
  '14 mars 2026',
  '14 de marzo de 2026',
  '14 мар. 2026 г.',
  '2026年3月14日',
  '2026-03-14T23:30:00-08:00',
  '3/14/2026 6:05 PM',
])('reads %s without a question', (text) => {
  expect(parseDates([text])).toMatchObject({ dates: ['2026-03-14'], question: undefined });
});

it.each(['3 6月 2026, 18:05', '3 6월 2026, 18:05'])(
  'takes the marked number in %s for the month',
  (text) => {
    expect(parseDates([text])).toMatchObject({ dates: ['2026-06-03'], question: undefined });
  },
);

it('takes the order from a later row', () => {
  expect(parseDates(['01/02/2026', '13/02/2026'])).toMatchObject({
    dates: ['2026-02-01', '2026-02-13'],
    question: undefined,
  });
});

it.each([
  ['en-US', 'monthFirst'],
  ['en-IN', 'dayFirst'],
])('in %s, suggests %s when no row decides the order', (locale, suggestedAnswer) => {
  expect(parseDates(['01/02/2026'], { locale }).question).toMatchObject({ suggestedAnswer });
});

it('follows the answered order', () => {
  expect(parseDates(['01/02/03'], { answers: { dateOrder: 'yearFirst' } }).dates).toEqual([
    '2001-02-03',
  ]);
});

it('asks when rows contradict each other', () => {
  expect(parseDates(['13/02/2026', '14/02/2026', '02/15/2026']).question).toBeDefined();
});

it('skips a date that does not exist', () => {
  expect(parseDates(['2026-02-28', '2026-02-30']).skippedRows).toMatchObject([
    { location: 'Row 3', reason: '“2026-02-30” can’t be read as a date' },
  ]);
});
