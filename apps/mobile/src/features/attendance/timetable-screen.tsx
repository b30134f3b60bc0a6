import { listClassesIncludingCancelled } from '@all-one/domain/attendance';
import { useState, type ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import {
  ActionSheet,
  buildDateSections,
  EmptyState,
  IconButton,
  PeriodSelector,
  Screen,
  SectionedList,
  useFormatter,
  usePeriod,
  type SheetAction,
} from '../../ui';
import { ClassRow } from './class-row';
import { useAttendanceRecords } from './use-attendance-records';

export function TimetableScreen({ navigation }: RouteProps<'Timetable'>): ReactNode {
  const formatter = useFormatter();
  const [isSubjectSheetOpen, setIsSubjectSheetOpen] = useState(false);
  const periodControl = usePeriod('week');
  const records = useAttendanceRecords();
  const subjectActions = (records?.subjects ?? []).map(({ id, name }): SheetAction => ({
    label: name,
    icon: 'school-outline',
    onPress: () => navigation.navigate('TimetableSlotForm', { subjectId: id }),
  }));

  return (
    <Screen
      title="Timetable"
      accent="attendance"
      actions={
        <IconButton
          icon="beach"
          accessibilityLabel="Holidays"
          onPress={() => navigation.navigate('Holidays')}
        />
      }
      floatingButton={{ label: 'Weekly class', onPress: () => setIsSubjectSheetOpen(true) }}
    >
      <SectionedList
        header={<PeriodSelector control={periodControl} allowsFuture />}
        sections={
          records &&
          buildDateSections(listClassesIncludingCancelled(records, periodControl.period), formatter)
        }
        renderItem={(timetabledClass) => <ClassRow timetabledClass={timetabledClass} />}
        emptyState={
          <EmptyState
            icon="calendar-clock-outline"
            title="No classes scheduled"
            message="Add your weekly classes to see each day’s list and whether you can skip tomorrow."
          />
        }
      />
      {isSubjectSheetOpen && (
        <ActionSheet
          title="Which subject?"
          actions={[
            ...subjectActions,
            {
              label: 'New subject',
              icon: 'plus',
              onPress: () => navigation.navigate('SubjectForm'),
            },
          ]}
          onClose={() => setIsSubjectSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
