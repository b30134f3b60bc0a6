import type { AttendanceRecords, SubjectCounts } from '@all-one/domain/attendance';
import { memo, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import { useAppNavigation } from '../../navigation/stack';
import { SubjectCard } from './subject-card';

interface SubjectListItemProps extends SubjectCounts {
  records: AttendanceRecords;
}

/** The records that a subject's card and `counts` derive from. They keep their identity until they change. */
function listSourceRecords({ subject, records }: SubjectListItemProps): unknown[] {
  const children = [...records.slots, ...records.marks].filter(
    ({ subjectId }) => subjectId === subject.id,
  );
  return [subject, records.holidays, ...children];
}

/** A card that opens its subject. A mark of another subject does not re-render it. */
export const SubjectListItem = memo(
  function SubjectListItem(props: SubjectListItemProps): ReactNode {
    const navigation = useAppNavigation();
    return (
      <SubjectCard
        {...props}
        onPress={() => navigation.navigate('Subject', { subjectId: props.subject.id })}
      />
    );
  },
  (previous, next) => shallow(listSourceRecords(previous), listSourceRecords(next)),
);
