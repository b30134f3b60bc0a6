import { listSubjectCounts, sumCounts, type AttendanceCounts } from '@all-one/domain/attendance';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import { useRecordCount } from '../../services';
import {
  Card,
  Column,
  EmptyState,
  Figure,
  Icon,
  IconButton,
  LinkRow,
  Row,
  RowGroup,
  Screen,
  SectionedList,
  Stat,
  Text,
  useFormatter,
} from '../../ui';
import { formatAttendancePercent, formatAttendanceRatio } from './attendance-text';
import { SubjectListItem } from './subject-list-item';
import { TodayClasses } from './today-classes';
import { useAttendanceRecords } from './use-attendance-records';

function OverallCard({ counts }: { counts: AttendanceCounts }): ReactNode {
  const formatter = useFormatter();
  return (
    <Card>
      <Row wraps gap="sm" justify="space-between" align="flex-end">
        <Column accessible>
          <Text variant="label" color="textSecondary">
            All subjects
          </Text>
          <Figure value={formatAttendancePercent(counts, formatter)} />
        </Column>
        <Stat
          value={formatAttendanceRatio(counts, formatter)}
          label="classes attended"
          align="flex-end"
        />
      </Row>
    </Card>
  );
}

export function AttendanceScreen({ navigation }: RouteProps<'Attendance'>): ReactNode {
  const records = useAttendanceRecords();
  const subjectCount = useRecordCount('subjects') ?? 0;
  const items = records
    ? listSubjectCounts(records).map((item) => ({ ...item, id: item.subject.id }))
    : [];
  const openSubjectForm = (): void => navigation.navigate('SubjectForm');

  return (
    <Screen
      title="Attendance"
      accent="attendance"
      actions={
        <>
          <IconButton
            icon="calendar-clock-outline"
            accessibilityLabel="Timetable"
            onPress={() => navigation.navigate('Timetable')}
          />
          <IconButton
            icon="chart-bar"
            accessibilityLabel="Stats and history"
            onPress={() => navigation.navigate('AttendanceHistory')}
          />
        </>
      }
      floatingButton={{ label: 'New subject', onPress: openSubjectForm }}
    >
      {records && (
        <SectionedList
          layout="cards"
          header={
            items.length > 0 && (
              <>
                <OverallCard counts={sumCounts(items.map(({ counts }) => counts))} />
                {records.slots.length > 0 && <TodayClasses records={records} />}
              </>
            )
          }
          sections={[{ key: 'subjects', items }]}
          renderItem={({ subject, counts }) => (
            <SubjectListItem subject={subject} counts={counts} records={records} />
          )}
          emptyState={
            <EmptyState
              icon="school"
              title={subjectCount > 0 ? 'All subjects are archived' : 'No subjects yet'}
              message="Add a subject to mark your classes and see how many you can skip."
              action={{ label: 'Add a subject', onPress: openSubjectForm }}
            />
          }
          footer={
            <RowGroup>
              {subjectCount > 0 && (
                <LinkRow
                  leading={<Icon name="beach" size={22} />}
                  title="Holidays"
                  onPress={() => navigation.navigate('Holidays')}
                />
              )}
              {subjectCount > items.length && (
                <LinkRow
                  leading={<Icon name="archive-outline" size={22} />}
                  title="Archived subjects"
                  onPress={() => navigation.navigate('ArchivedSubjects')}
                />
              )}
            </RowGroup>
          }
        />
      )}
    </Screen>
  );
}
