import { summarizeAttendancePeriod } from '@all-one/domain/attendance';
import type { ReactNode } from 'react';
import { useRecords } from '../../services';
import {
  buildDateSections,
  EmptyState,
  PeriodSelector,
  Screen,
  SectionedList,
  useFormatter,
  usePeriod,
} from '../../ui';
import { AttendanceCharts } from './attendance-charts';
import { MarkRow } from './mark-row';

export function AttendanceHistoryScreen(): ReactNode {
  const formatter = useFormatter();
  const periodControl = usePeriod('week');
  const { period } = periodControl;
  const marks = useRecords('attendanceMarks', { dateRange: period, order: 'descending' });
  const holidays = useRecords('holidays');
  const subjects = useRecords('subjects');
  const records = marks && holidays && subjects && { marks, holidays, subjects };
  const rows = records?.marks.flatMap((mark) => {
    const subject = records.subjects.find(({ id }) => id === mark.subjectId);
    return subject
      ? [{ id: mark.id, date: mark.date, mark, subject, holidays: records.holidays }]
      : [];
  });

  return (
    <Screen title="Attendance history" accent="attendance">
      <SectionedList
        header={
          <>
            <PeriodSelector control={periodControl} />
            {records && <AttendanceCharts summary={summarizeAttendancePeriod(records, period)} />}
          </>
        }
        sections={rows && buildDateSections(rows, formatter)}
        renderItem={(row) => (
          <MarkRow
            title={row.subject.name}
            mark={row.mark}
            subject={row.subject}
            holidays={row.holidays}
          />
        )}
        emptyState={
          <EmptyState
            icon="school"
            title="No classes marked"
            message={`Pick another ${period.unit}, or go back to mark a class.`}
          />
        }
      />
    </Screen>
  );
}
