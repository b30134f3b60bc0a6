import { listPastUnmarkedClasses } from '@all-one/domain/attendance';
import type { ReactNode } from 'react';
import {
  buildDateSections,
  Button,
  EmptyState,
  Screen,
  SectionedList,
  useFormatter,
} from '../../ui';
import { ClassRow } from './class-row';
import { useAttendanceRecords } from './use-attendance-records';
import { useMarkActions } from './use-mark-actions';

export function UnmarkedClassesScreen(): ReactNode {
  const formatter = useFormatter();
  const { markAllPresent } = useMarkActions();
  const records = useAttendanceRecords();
  const classes = records && listPastUnmarkedClasses(records, formatter.today);

  return (
    <Screen
      title="Classes to mark"
      accent="attendance"
      footer={
        classes &&
        classes.length > 1 && (
          <Button
            size="large"
            icon="check-all"
            label="Mark all present"
            onPress={() => markAllPresent(classes)}
          />
        )
      }
    >
      <SectionedList
        sections={classes && buildDateSections(classes, formatter).reverse()}
        renderItem={(timetabledClass) => <ClassRow timetabledClass={timetabledClass} />}
        emptyState={
          <EmptyState
            icon="check-all"
            title="All caught up"
            message="Go back to mark today’s classes."
          />
        }
      />
    </Screen>
  );
}
