import type { TimetableSlot } from '@all-one/domain/attendance';
import type { StoredRecord } from '@all-one/domain/collections';
import { listWeekdays, toMinuteOfDay } from '@all-one/domain/dates';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import {
  Icon,
  LinkRow,
  ListRow,
  RowGroup,
  SectionHeader,
  useFormatter,
  type Formatter,
} from '../../ui';
import { formatClassTimes } from './attendance-text';

interface SubjectTimetableProps {
  subjectId: string;
  slots: readonly StoredRecord<'timetableSlots'>[];
}

function formatSlotDates(
  { startDate, endDate }: TimetableSlot,
  { formatDate, formatDateRange }: Formatter,
): string {
  return endDate
    ? formatDateRange({ startDate, endDate })
    : `From ${formatDate(startDate, 'dayMonth')}`;
}

export function SubjectTimetable({ subjectId, slots }: SubjectTimetableProps): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const sortedSlots = listWeekdays(formatter.weekStart).flatMap((weekday) =>
    slots
      .filter((slot) => slot.weekday === weekday)
      .sort((a, b) => toMinuteOfDay(a.startTime) - toMinuteOfDay(b.startTime)),
  );

  return (
    <>
      <SectionHeader title="Weekly timetable" />
      <RowGroup>
        {sortedSlots.map((slot) => (
          <LinkRow
            key={slot.id}
            title={formatter.formatWeekday(slot.weekday, 'longWeekday')}
            titleColor={slot.endDate && slot.endDate < formatter.today ? 'textSecondary' : 'text'}
            subtitle={formatClassTimes(slot, formatter)}
            value={formatSlotDates(slot, formatter)}
            onPress={() => navigation.navigate('TimetableSlotForm', { subjectId, slot })}
          />
        ))}
        <ListRow
          leading={<Icon name="plus" size={22} />}
          title="Add a weekly class"
          titleColor="accent"
          onPress={() => navigation.navigate('TimetableSlotForm', { subjectId })}
        />
      </RowGroup>
    </>
  );
}
