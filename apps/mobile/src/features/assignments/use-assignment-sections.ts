import { groupBy } from '@all-one/domain/arrays';
import {
  getAssignmentStatus,
  getDueGroup,
  type AssignmentStatus,
  type DueGroup,
} from '@all-one/domain/assignments';
import type { StoredRecord } from '@all-one/domain/collections';
import { getPeriod, shiftPeriod } from '@all-one/domain/dates';
import { useState } from 'react';
import { useRecords } from '../../services';
import { useFormatter, type Formatter, type ListSection } from '../../ui';

const DONE_PAGE_SIZE = 50;

type StoredAssignment = StoredRecord<'assignments'>;

function buildPendingSections(
  assignments: readonly StoredAssignment[],
  { today, weekStart, formatDateRange }: Formatter,
): ListSection<StoredAssignment>[] {
  const currentWeek = getPeriod('week', today, weekStart);
  const headers: Record<DueGroup, { title: string; trailingText?: string }> = {
    thisWeek: { title: 'This week', trailingText: formatDateRange(currentWeek) },
    nextWeek: { title: 'Next week', trailingText: formatDateRange(shiftPeriod(currentWeek, 1)) },
    later: { title: 'Later' },
  };
  const groups = groupBy(assignments, ({ dueDate }) => getDueGroup(dueDate, currentWeek));
  return Array.from(groups, ([key, items]) => ({ key, items, ...headers[key] }));
}

function buildMonthSections(
  assignments: readonly StoredAssignment[],
  { formatDate }: Formatter,
): ListSection<StoredAssignment>[] {
  const groups = groupBy(assignments, ({ dueDate }) => dueDate.slice(0, 7));
  return Array.from(groups, ([month, items]) => ({
    key: month,
    title: `Due in ${formatDate(`${month}-01`, 'longMonthYear')}`,
    items,
  }));
}

interface AssignmentSections {
  sections: ListSection<StoredAssignment>[] | undefined;
  loadNextPage: () => void;
}

export function useAssignmentSections(
  status: AssignmentStatus,
  unfinishedAssignments: readonly StoredAssignment[],
): AssignmentSections {
  const formatter = useFormatter();
  const [pageCount, setPageCount] = useState(1);
  // A query cannot select by "doneAt is set", so its limit allows for every unfinished assignment.
  const limit = pageCount * DONE_PAGE_SIZE + unfinishedAssignments.length;
  const latestAssignments = useRecords(
    'assignments',
    status === 'done' ? { order: 'descending', limit } : { ids: [] },
  );

  const assignments = (status === 'done' ? latestAssignments : unfinishedAssignments)?.filter(
    (assignment) => getAssignmentStatus(assignment, formatter.today) === status,
  );
  const buildSections = status === 'pending' ? buildPendingSections : buildMonthSections;
  return {
    sections: assignments && buildSections(assignments, formatter),
    loadNextPage() {
      if (latestAssignments?.length === limit) setPageCount(pageCount + 1);
    },
  };
}
