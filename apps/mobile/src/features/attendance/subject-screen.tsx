import { countSubjectAttendance } from '@all-one/domain/attendance';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import { EmptyState, Screen, ScrollContent, SectionedList, useFormatter } from '../../ui';
import { MarkRow } from './mark-row';
import { SubjectCard } from './subject-card';
import { SubjectHeaderActions } from './subject-header-actions';
import { SubjectTimetable } from './subject-timetable';
import { useAttendanceRecords } from './use-attendance-records';

export function SubjectScreen({ navigation, route }: RouteProps<'Subject'>): ReactNode {
  const { subjectId } = route.params;
  const { formatRelativeDate } = useFormatter();
  const records = useAttendanceRecords({ ids: [subjectId] });
  const subject = records?.subjects[0];

  if (!subject) {
    return (
      <Screen title="" accent="attendance">
        <ScrollContent>
          {records && (
            <EmptyState
              icon="school"
              title="This subject was deleted"
              message="Go back to see your other subjects."
            />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title={subject.name}
      accent="attendance"
      actions={<SubjectHeaderActions subject={subject} />}
      floatingButton={{
        label: 'Log a class',
        onPress: () => navigation.navigate('AttendanceMarkForm', { subject }),
      }}
    >
      <SectionedList
        header={
          <>
            <SubjectCard
              title="Attendance"
              subject={subject}
              counts={countSubjectAttendance(subject, records)}
              records={records}
            />
            <SubjectTimetable subjectId={subjectId} slots={records.slots} />
          </>
        }
        sections={[{ key: 'history', title: 'History', items: [...records.marks].reverse() }]}
        renderItem={(mark) => (
          <MarkRow
            title={formatRelativeDate(mark.date)}
            mark={mark}
            subject={subject}
            holidays={records.holidays}
          />
        )}
        emptyState={
          <EmptyState
            icon="history"
            title="Nothing marked yet"
            message="Tap Present or Absent after a class, or log a past one."
          />
        }
      />
    </Screen>
  );
}
