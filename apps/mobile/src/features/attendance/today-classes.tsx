import {
  findHoliday,
  forecastSkippedDay,
  listClassesIncludingCancelled,
  listPastUnmarkedClasses,
  type AttendanceRecords,
} from '@all-one/domain/attendance';
import { addDays } from '@all-one/domain/dates';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useToday } from '../../services';
import { Icon, LinkRow, ListRow, RowGroup, SectionHeader, useFormatter } from '../../ui';
import { formatSkipAnswer } from './attendance-text';
import { ClassRow } from './class-row';

/** Today's timetable, with links to the unmarked classes before it and the forecast for the day after. */
export function TodayClasses({ records }: { records: AttendanceRecords }): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const classes = listClassesIncludingCancelled(records, { startDate: today, endDate: today });
  const unmarkedCount = listPastUnmarkedClasses(records, today).length;

  return (
    <>
      <SectionHeader
        title="Today’s classes"
        trailingText={formatter.formatDate(today, 'weekdayDayMonth')}
      />
      <RowGroup>
        {classes.length === 0 && (
          <ListRow
            title="No classes today"
            titleColor="textSecondary"
            value={findHoliday(today, records.holidays)?.name}
          />
        )}
        {classes.map((timetabledClass) => (
          <ClassRow key={timetabledClass.id} timetabledClass={timetabledClass} />
        ))}
      </RowGroup>
      <RowGroup>
        {unmarkedCount > 0 && (
          <LinkRow
            leading={<Icon name="calendar-question" size={22} />}
            title={`${formatter.formatCount(unmarkedCount, 'past class', 'past classes')} to mark`}
            onPress={() => navigation.navigate('UnmarkedClasses')}
          />
        )}
        <LinkRow
          leading={<Icon name="sleep" size={22} />}
          title="Can I skip tomorrow?"
          subtitle={formatSkipAnswer(forecastSkippedDay(records, addDays(today, 1)), formatter)}
          onPress={() => navigation.navigate('SkipForecast')}
        />
      </RowGroup>
    </>
  );
}
