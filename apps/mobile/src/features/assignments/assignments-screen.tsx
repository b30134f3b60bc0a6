import { ASSIGNMENT_STATUSES, type AssignmentStatus } from '@all-one/domain/assignments';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import {
  EmptyState,
  IconButton,
  Screen,
  SectionedList,
  SegmentedControl,
  useFormatter,
  type SegmentOption,
} from '../../ui';
import { AssignmentRow } from './assignment-row';
import { CompletionCard } from './completion-card';
import { STATUS_LABELS } from './status-labels';
import { useAssignmentSections } from './use-assignment-sections';
import {
  useAssignmentOverview,
  useSubjectNames,
  type AssignmentOverview,
  type SubjectNameById,
} from './use-assignments';

const EMPTY_STATES: Record<AssignmentStatus, ReactElement> = {
  pending: (
    <EmptyState
      icon="clipboard-text"
      title="Nothing pending"
      message="Tap New assignment to add what’s due next."
    />
  ),
  done: (
    <EmptyState
      icon="clipboard-check"
      title="Nothing done yet"
      message="Tick an assignment’s box when you finish it."
    />
  ),
  overdue: (
    <EmptyState
      icon="check-all"
      title="Nothing overdue"
      message="See Pending for what’s due next."
    />
  ),
};

function AssignmentList({
  overview,
  subjectNames,
}: {
  overview: AssignmentOverview;
  subjectNames: SubjectNameById;
}): ReactNode {
  const { formatNumber } = useFormatter();
  const [status, setStatus] = useState<AssignmentStatus>('pending');
  const { sections, loadNextPage } = useAssignmentSections(status, overview.unfinishedAssignments);
  const statusOptions = ASSIGNMENT_STATUSES.map((value): SegmentOption<AssignmentStatus> => {
    const count = overview.counts[value];
    return value === 'overdue' && count > 0
      ? { value, label: STATUS_LABELS[value], badgeText: formatNumber(count) }
      : { value, label: `${STATUS_LABELS[value]} ${formatNumber(count)}` };
  });

  return (
    <SectionedList
      header={
        <>
          <CompletionCard {...overview} />
          <SegmentedControl options={statusOptions} value={status} onChange={setStatus} />
        </>
      }
      sections={sections}
      renderItem={(assignment) => (
        <AssignmentRow assignment={assignment} subjectNames={subjectNames} />
      )}
      emptyState={EMPTY_STATES[status]}
      onEndReached={loadNextPage}
    />
  );
}

export function AssignmentsScreen({ navigation }: RouteProps<'Assignments'>): ReactNode {
  const overview = useAssignmentOverview();
  const subjectNames = useSubjectNames();

  return (
    <Screen
      title="Assignments"
      accent="assignments"
      actions={
        <IconButton
          icon="chart-bar"
          accessibilityLabel="Stats and history"
          onPress={() => navigation.navigate('AssignmentHistory')}
        />
      }
      floatingButton={{
        label: 'New assignment',
        onPress: () => navigation.navigate('AssignmentForm'),
      }}
    >
      {overview && subjectNames && (
        <AssignmentList overview={overview} subjectNames={subjectNames} />
      )}
    </Screen>
  );
}
