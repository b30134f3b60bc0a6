import { getExclusionReason, type Holiday } from '@all-one/domain/attendance';
import type { StoredRecord } from '@all-one/domain/collections';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { DeletableRow, IconBadge, useFormatter } from '../../ui';
import {
  EXCLUSION_PHRASES,
  formatClassCount,
  STATUS_ICONS,
  STATUS_LABELS,
} from './attendance-text';
import { useMarkActions } from './use-mark-actions';

interface MarkRowProps {
  title: string;
  mark: StoredRecord<'attendanceMarks'>;
  subject: StoredRecord<'subjects'>;
  holidays: readonly Holiday[];
}

export const MarkRow = memo(function MarkRow({
  title,
  mark,
  subject,
  holidays,
}: MarkRowProps): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { deleteMark } = useMarkActions();
  const exclusionReason = getExclusionReason(mark.date, subject, holidays);
  const details = [
    mark.startTime && formatter.formatTime(mark.startTime),
    mark.classCount > 1 && formatClassCount(mark.classCount, formatter),
    exclusionReason && `Not counted: ${EXCLUSION_PHRASES[exclusionReason]}`,
  ].filter(Boolean);
  const description = [title, ...details, STATUS_LABELS[mark.status]].join(', ');

  return (
    <DeletableRow
      leading={
        <IconBadge
          name={STATUS_ICONS[mark.status]}
          size={28}
          color={mark.status === 'present' ? 'accent' : 'textSecondary'}
          isFilled={mark.status === 'present'}
        />
      }
      title={title}
      subtitle={details.join(' · ')}
      value={STATUS_LABELS[mark.status]}
      accessibilityLabel={`Edit ${description}`}
      onPress={() => navigation.navigate('AttendanceMarkForm', { subject, mark })}
      deleteLabel={`Delete ${description}`}
      onDelete={() => deleteMark(mark)}
    />
  );
});
