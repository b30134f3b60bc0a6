import type { ReactNode } from 'react';
import { useRecords } from '../../services';
import { EmptyState, PeriodSelector, Screen, SectionedList, usePeriod } from '../../ui';
import { AssignmentChartCard } from './assignment-chart-card';
import { AssignmentRow } from './assignment-row';
import { useSubjectNames } from './use-assignments';

export function AssignmentHistoryScreen(): ReactNode {
  const periodControl = usePeriod('week');
  const { period } = periodControl;
  const assignments = useRecords('assignments', { dateRange: period });
  const subjectNames = useSubjectNames();

  return (
    <Screen title="Assignment history" accent="assignments">
      {subjectNames && (
        <SectionedList
          header={
            <>
              <PeriodSelector control={periodControl} allowsFuture />
              {assignments && <AssignmentChartCard period={period} assignments={assignments} />}
            </>
          }
          sections={assignments && [{ key: 'assignments', items: assignments }]}
          renderItem={(assignment) => (
            <AssignmentRow assignment={assignment} subjectNames={subjectNames} />
          )}
          emptyState={
            <EmptyState
              icon="clipboard-text"
              title="Nothing due"
              message={`Pick another ${period.unit}, or go back to add an assignment.`}
            />
          }
        />
      )}
    </Screen>
  );
}
