import { addDays, getWeekRange, type DateRange } from '@all-one/domain/dates';
import type { SampleContext } from './sample-context';

const TERM_INTERVAL_DAY_COUNT = 26 * 7;
/** From a Monday to the Friday of week 24. */
const TERM_END_DAY_OFFSET = 23 * 7 + 4;
const ELAPSED_WEEK_COUNT = 15;

const CURRICULA = [
  ['Statistics', 'Organic Chemistry', 'Linear Algebra', 'Databases', 'Spanish'],
  ['Probability', 'Biochemistry', 'Calculus', 'Algorithms', 'Academic Writing'],
  ['Economics', 'Physics', 'Discrete Maths', 'Networks', 'Ethics'],
];

export interface SampleTerm extends DateRange {
  isCurrent: boolean;
  subjects: { id: string; name: string }[];
}

/** Two terms a year, the current one first. Attendance and assignments share their subject ids. */
export function listSampleTerms({ today, dates }: SampleContext): SampleTerm[] {
  const historyStartDate = dates[0] ?? today;
  const terms: SampleTerm[] = [];
  let startDate = addDays(getWeekRange(today, 1).startDate, -7 * ELAPSED_WEEK_COUNT);
  while (addDays(startDate, TERM_END_DAY_OFFSET) >= historyStartDate) {
    const termIndex = terms.length;
    const names = CURRICULA[termIndex % CURRICULA.length] ?? [];
    terms.push({
      startDate: startDate < historyStartDate ? historyStartDate : startDate,
      endDate: addDays(startDate, TERM_END_DAY_OFFSET),
      isCurrent: termIndex === 0,
      subjects: names.map((name, index) => ({ id: `subject-${termIndex}-${index}`, name })),
    });
    startDate = addDays(startDate, -TERM_INTERVAL_DAY_COUNT);
  }
  return terms;
}
