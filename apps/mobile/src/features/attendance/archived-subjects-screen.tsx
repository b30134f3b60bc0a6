import { groupBy } from '@all-one/domain/arrays';
import { countDaysBetween } from '@all-one/domain/dates';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import { useRecords } from '../../services';
import { EmptyState, LinkRow, Screen, SectionedList, useFormatter } from '../../ui';

export function ArchivedSubjectsScreen({ navigation }: RouteProps<'ArchivedSubjects'>): ReactNode {
  const { formatDate } = useFormatter();
  const subjects = useRecords('subjects')
    ?.flatMap(({ id, name, archivedDate }) => (archivedDate ? [{ id, name, archivedDate }] : []))
    .sort((a, b) => countDaysBetween(a.archivedDate, b.archivedDate));
  const subjectsByMonth =
    subjects && groupBy(subjects, ({ archivedDate }) => formatDate(archivedDate, 'longMonthYear'));

  return (
    <Screen title="Archived subjects" accent="attendance">
      <SectionedList
        sections={
          subjectsByMonth &&
          Array.from(subjectsByMonth, ([title, items]) => ({ key: title, title, items }))
        }
        renderItem={({ id, name }) => (
          <LinkRow title={name} onPress={() => navigation.navigate('Subject', { subjectId: id })} />
        )}
        emptyState={
          <EmptyState
            icon="archive-outline"
            title="Nothing archived"
            message="When a term ends, archive its subjects to keep their history here."
          />
        }
      />
    </Screen>
  );
}
