import {
  findCurrentClass,
  getExclusionReason,
  listTimetabledClasses,
  type AttendanceRecords,
  type MarkStatus,
} from '@all-one/domain/attendance';
import type { StoredRecord } from '@all-one/domain/collections';
import type { ReactNode } from 'react';
import { useNow, useToday } from '../../services';
import { Button, Row, Text, useFormatter } from '../../ui';
import { EXCLUSION_PHRASES, STATUS_ICONS, STATUS_LABELS } from './attendance-text';
import { useMarkActions } from './use-mark-actions';

interface SubjectMarkButtonsProps {
  subject: StoredRecord<'subjects'>;
  records: AttendanceRecords;
}

function formatButtonLabel(status: MarkStatus, markCount: number): string {
  if (markCount === 0) return STATUS_LABELS[status];
  return `${STATUS_LABELS[status]} ${markCount === 1 ? 'today' : `×${markCount}`}`;
}

/** Marks today's timetabled class. On a day without one, each press adds a class. */
export function SubjectMarkButtons({ subject, records }: SubjectMarkButtonsProps): ReactNode {
  const { formatTime } = useFormatter();
  const { markClass, addMark } = useMarkActions();
  const today = useToday();
  const now = useNow();

  const exclusionReason = getExclusionReason(today, subject, records.holidays);
  if (exclusionReason) {
    return (
      <Text variant="label" color="textSecondary">
        Today is {EXCLUSION_PHRASES[exclusionReason]}
      </Text>
    );
  }

  const classes = listTimetabledClasses(
    { ...records, subjects: [subject] },
    { startDate: today, endDate: today },
  );
  const currentClass = findCurrentClass(classes, now);
  const marks = currentClass
    ? [currentClass.mark]
    : records.marks.filter((mark) => mark.date === today && mark.subjectId === subject.id);

  function renderButton(status: MarkStatus): ReactNode {
    const markCount = marks.filter((mark) => mark?.status === status).length;
    const label =
      currentClass && classes.length > 1
        ? `${STATUS_LABELS[status]} ${formatTime(currentClass.startTime)}`
        : formatButtonLabel(status, markCount);
    return (
      <Button
        fills
        variant={markCount > 0 ? 'filled' : 'tinted'}
        icon={STATUS_ICONS[status]}
        label={label}
        accessibilityLabel={`${label}, ${subject.name}`}
        onPress={() => (currentClass ? markClass(currentClass, status) : addMark(subject, status))}
      />
    );
  }

  return (
    <Row wraps gap="sm">
      {renderButton('present')}
      {renderButton('absent')}
    </Row>
  );
}
