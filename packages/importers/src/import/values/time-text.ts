import { isLocalTime, type LocalTime } from '@all-one/domain/dates';
import { RowError } from '../import-error';

const TIME = /^(\d{1,2})[:.](\d{2})(?:[:.]\d{2}(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?$/i;

/** Reads "20:39", "20:39:05" or "8:39 pm". */
export function parseTime(text: string): LocalTime {
  const [, hourText, minuteText, meridiem] = TIME.exec(text) ?? [];
  const writtenHour = Number(hourText);
  const afternoonOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem && writtenHour <= 12 ? (writtenHour % 12) + afternoonOffset : writtenHour;
  const time = `${String(hour).padStart(2, '0')}:${minuteText}`;
  if (!isLocalTime(time)) throw new RowError(text ? `“${text}” isn’t a time` : 'It has no time');
  return time;
}
