import {
  forecastSkippedDay,
  listPastUnmarkedClasses,
  type AttendanceRecords,
  type SkipForecast,
} from '@all-one/domain/attendance';
import { addDays, type LocalDate } from '@all-one/domain/dates';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useRecords } from '../../services';
import {
  Card,
  FilterChips,
  Icon,
  IconBadge,
  LinkRow,
  ListRow,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
  Text,
  useFormatter,
  type IconName,
} from '../../ui';
import { AttendanceMeter } from './attendance-meter';
import { formatAttendancePercent, formatClassCount, formatSkipAnswer } from './attendance-text';
import { useAttendanceRecords } from './use-attendance-records';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7];
const ANSWER_ICONS: Record<SkipForecast['kind'], IconName> = {
  noClasses: 'beach',
  canSkip: 'check-bold',
  cannotSkip: 'close-thick',
};

interface DayProps {
  records: AttendanceRecords;
  date: LocalDate;
}

function ForecastCards({ records, date }: DayProps): ReactNode {
  const formatter = useFormatter();
  const forecast = forecastSkippedDay(records, date);
  const hasClasses = forecast.kind !== 'noClasses';
  const unmarkedCount = listPastUnmarkedClasses(records, date).length;

  return (
    <>
      <Card>
        <Row gap="md">
          <IconBadge
            name={ANSWER_ICONS[forecast.kind]}
            size={48}
            color={forecast.kind === 'cannotSkip' ? 'error' : 'accent'}
            isFilled
          />
          <Text variant="heading" aria-live="polite">
            {formatSkipAnswer(forecast, formatter)}
          </Text>
        </Row>
        {hasClasses && unmarkedCount > 0 && (
          <Text variant="label" weight="regular" color="textSecondary">
            This leaves out{' '}
            {formatter.formatCount(unmarkedCount, 'earlier class', 'earlier classes')} not marked
            yet.
          </Text>
        )}
      </Card>
      {hasClasses && <SectionHeader title="If you skip" />}
      {forecast.subjects.map(({ subject, counts, resultingCounts, skippedClassCount }) => (
        <Card key={subject.id}>
          <AttendanceMeter
            subject={subject}
            counts={resultingCounts}
            detailText={`${formatClassCount(skippedClassCount, formatter)} · now ${formatAttendancePercent(counts, formatter)}`}
          />
        </Card>
      ))}
    </>
  );
}

function DueAssignments({ records, date }: DayProps): ReactNode {
  const navigation = useAppNavigation();
  const assignments = useRecords('assignments', {
    dateRange: { startDate: date, endDate: date },
    where: { doneAt: null },
  });
  if (!assignments) return null;

  return (
    <>
      <SectionHeader title="Assignments due" />
      <RowGroup>
        {assignments.length === 0 && <ListRow title="Nothing due" titleColor="textSecondary" />}
        {assignments.map(({ id, title, subjectId }) => (
          <LinkRow
            key={id}
            leading={<Icon name="clipboard-text" size={22} color="assignments" />}
            title={title}
            subtitle={records.subjects.find((subject) => subject.id === subjectId)?.name}
            onPress={() => navigation.navigate('Assignments')}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function SkipForecastScreen(): ReactNode {
  const { today, formatRelativeDate } = useFormatter();
  const [dayOffset, setDayOffset] = useState(1);
  const records = useAttendanceRecords();
  const date = addDays(today, dayOffset);
  const dayOptions = DAY_OFFSETS.map((value) => ({
    value,
    label: formatRelativeDate(addDays(today, value)),
  }));

  return (
    <Screen title="Can I skip?" accent="attendance">
      <ScrollContent>
        <FilterChips options={dayOptions} value={dayOffset} onChange={setDayOffset} />
        {records && (
          <>
            <ForecastCards records={records} date={date} />
            <DueAssignments records={records} date={date} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
