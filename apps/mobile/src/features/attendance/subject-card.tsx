import {
  forecastSubjectTerm,
  type AttendanceRecords,
  type SubjectCounts,
} from '@all-one/domain/attendance';
import type { ReactNode } from 'react';
import { useToday } from '../../services';
import { Button, Card, Row, Text, useFormatter, type ButtonProps } from '../../ui';
import { AttendanceMeter } from './attendance-meter';
import { BunkAdvice } from './bunk-advice';
import { SubjectMarkButtons } from './subject-mark-buttons';
import { useSubjectActions } from './use-subject-actions';

interface SubjectCardProps extends SubjectCounts {
  records: AttendanceRecords;
  title?: string;
  onPress?: () => void;
}

function ActionNotice({ text, ...buttonProps }: ButtonProps & { text: string }): ReactNode {
  return (
    <Row wraps gap="sm" justify="space-between">
      <Text variant="label" color="textSecondary">
        {text}
      </Text>
      <Button {...buttonProps} />
    </Row>
  );
}

export function SubjectCard({ records, ...meterProps }: SubjectCardProps): ReactNode {
  const { subject, counts } = meterProps;
  const { name, archivedDate, termEndDate } = subject;
  const { formatDate } = useFormatter();
  const { archiveSubject, restoreSubject } = useSubjectActions(subject);
  const today = useToday();

  function renderActions(): ReactNode {
    if (archivedDate) {
      return (
        <ActionNotice
          text={`Archived ${formatDate(archivedDate, 'dayMonthYear')}`}
          label="Restore"
          accessibilityLabel={`Restore ${name}`}
          onPress={restoreSubject}
        />
      );
    }
    if (termEndDate && termEndDate < today) {
      return (
        <ActionNotice
          text={`Term ended ${formatDate(termEndDate, 'dayMonthYear')}`}
          label="Archive"
          accessibilityLabel={`Archive ${name}`}
          onPress={archiveSubject}
        />
      );
    }
    return (
      <>
        <BunkAdvice
          subject={subject}
          counts={counts}
          termForecast={forecastSubjectTerm({ subject, counts }, records, today)}
        />
        <SubjectMarkButtons subject={subject} records={records} />
      </>
    );
  }

  return (
    <Card>
      <AttendanceMeter {...meterProps} />
      {renderActions()}
    </Card>
  );
}
