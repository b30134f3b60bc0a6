import { getAssignmentStatus, isDoneLate } from '@all-one/domain/assignments';
import type { StoredRecord } from '@all-one/domain/collections';
import { countDaysBetween, type LocalDate } from '@all-one/domain/dates';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { Checkbox, ListRow, useFormatter, type ColorName } from '../../ui';
import { useAssignmentActions, type SubjectNameById } from './use-assignments';

interface AssignmentRowProps {
  assignment: StoredRecord<'assignments'>;
  subjectNames: SubjectNameById;
}

function getDueDateColor(assignment: StoredRecord<'assignments'>, today: LocalDate): ColorName {
  const status = getAssignmentStatus(assignment, today);
  if (status === 'overdue') return 'error';
  return status === 'pending' && countDaysBetween(today, assignment.dueDate) <= 1
    ? 'text'
    : 'textSecondary';
}

export const AssignmentRow = memo(function AssignmentRow({
  assignment,
  subjectNames,
}: AssignmentRowProps): ReactNode {
  const { title, subjectId, dueDate, doneDate } = assignment;
  const navigation = useAppNavigation();
  const { today, formatCount, formatDate, formatRelativeDate } = useFormatter();
  const { toggleDone } = useAssignmentActions();
  const status = getAssignmentStatus(assignment, today);
  const details = [
    subjectId && subjectNames.get(subjectId),
    status === 'overdue' && `${formatCount(countDaysBetween(dueDate, today), 'day')} overdue`,
    doneDate &&
      `${isDoneLate(assignment) ? 'Done late,' : 'Done'} ${formatDate(doneDate, 'dayMonth')}`,
  ].filter(Boolean);

  return (
    <ListRow
      title={title}
      subtitle={details.join(' · ')}
      value={formatRelativeDate(dueDate)}
      valueColor={getDueDateColor(assignment, today)}
      accessibilityLabel={[`Edit ${title}`, `due ${formatRelativeDate(dueDate)}`, ...details].join(
        ', ',
      )}
      onPress={() => navigation.navigate('AssignmentForm', { assignment })}
      control={
        <Checkbox
          accessibilityLabel={title}
          isChecked={status === 'done'}
          onPress={() => toggleDone(assignment)}
        />
      }
    />
  );
});
