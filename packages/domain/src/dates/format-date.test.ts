import { expect, it, vi } from 'vitest';
import { formatRelativeDate, formatTime } from './format-date';

it.each([
  { date: '2027-01-13', expected: 'Yesterday' },
  { date: '2027-01-11', expected: 'Mon, Jan 11' },
  { date: '2026-12-31', expected: 'Dec 31, 2026' },
])('formats $date as "$expected" on 2027-01-14, west of UTC', ({ date, expected }) => {
  vi.stubEnv('TZ', 'America/Los_Angeles');

  expect(formatRelativeDate(date, '2027-01-14', 'en-US')).toBe(expected);
});

it.each([
  { uses24HourClock: true, expected: /^00:30$/ },
  { uses24HourClock: false, expected: /^12:30\sAM$/ },
])('formats 00:30 when uses24HourClock is $uses24HourClock', ({ uses24HourClock, expected }) => {
  expect(formatTime('00:30', 'en-US', uses24HourClock)).toMatch(expected);
});
