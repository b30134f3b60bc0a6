import type { Assignment } from '@all-one/domain/assignments';
import { addDays, getElapsedRange, listDates } from '@all-one/domain/dates';
import { buildSetWrite, type Write } from '@all-one/sync/store';
import { toTimestamp, type SampleContext } from './sample-context';
import { listSampleTerms, type SampleTerm } from './terms';

const TITLE_PREFIXES = ['Problem set', 'Worksheet', 'Reading notes', 'Quiz', 'Report'];
/** Relative to the due date. */
const DONE_DAY_OFFSETS = [-3, -2, -1, -1, -1, 0, 0, 0, 1];

const UNFINISHED_ASSIGNMENTS = [
  { title: 'Essay: mi ciudad', subjectIndex: 4, dueDayOffset: -2 },
  { title: 'Eigenvalue problems', subjectIndex: 2, dueDayOffset: 0 },
  { title: 'Titration lab report', subjectIndex: 1, dueDayOffset: 1 },
  { title: 'Regression worksheet', subjectIndex: 0, dueDayOffset: 4 },
  { title: 'Chapter 7 summary', subjectIndex: 1, dueDayOffset: 7 },
  { title: 'Library schema project', subjectIndex: 3, dueDayOffset: 18 },
];

function generateDoneAssignments(term: SampleTerm, { today, random }: SampleContext): Assignment[] {
  return listDates(getElapsedRange(term, addDays(today, -2))).flatMap((dueDate, dayIndex) => {
    if (!random.nextBoolean(0.44)) return [];
    const doneDate = addDays(dueDate, random.pickItem(DONE_DAY_OFFSETS));
    return {
      title: `${random.pickItem(TITLE_PREFIXES)} ${Math.floor(dayIndex / 7) + 1}`,
      subjectId: random.pickItem(term.subjects).id,
      dueDate,
      doneDate,
      doneAt: toTimestamp(doneDate, random.nextInteger(15 * 60, 23 * 60)),
    };
  });
}

/** About 0.4 records a day. */
export function generateAssignmentHistory(context: SampleContext): Write[] {
  const terms = listSampleTerms(context);
  const doneAssignments = terms.flatMap((term) => generateDoneAssignments(term, context));
  const unfinishedAssignments = UNFINISHED_ASSIGNMENTS.map(
    ({ title, subjectIndex, dueDayOffset }) => ({
      title,
      subjectId: terms[0]?.subjects[subjectIndex]?.id,
      dueDate: addDays(context.today, dueDayOffset),
    }),
  );
  return [...doneAssignments, ...unfinishedAssignments].map((assignment) =>
    buildSetWrite('assignments', context.random.nextUuid(), assignment),
  );
}
