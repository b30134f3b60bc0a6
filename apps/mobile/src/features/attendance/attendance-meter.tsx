import {
  calculateAttendancePercent,
  isBelowTarget,
  type SubjectCounts,
} from '@all-one/domain/attendance';
import type { ReactNode } from 'react';
import {
  Column,
  Figure,
  Icon,
  ProgressBar,
  Row,
  spacing,
  TitleRow,
  Touchable,
  useFormatter,
} from '../../ui';
import { formatAttendancePercent, formatAttendanceRatio } from './attendance-text';

interface AttendanceMeterProps extends SubjectCounts {
  title?: string;
  /** Precedes the required percent. The default is "9 of 10 attended". */
  detailText?: string;
  onPress?: () => void;
}

/** A subject's percent above a bar whose marker is the required percent. */
export function AttendanceMeter({
  subject,
  counts,
  title = subject.name,
  detailText,
  onPress,
}: AttendanceMeterProps): ReactNode {
  const formatter = useFormatter();
  const { requiredPercent } = subject;
  const warningColor = isBelowTarget(counts, requiredPercent) ? 'error' : undefined;
  const percentText = formatAttendancePercent(counts, formatter);
  const caption = [
    detailText ?? `${formatAttendanceRatio(counts, formatter)} attended`,
    `${formatter.formatPercent(requiredPercent)} required`,
  ].join(' · ');
  const accessibilityLabel = `${title}, ${percentText}, ${caption}`;

  const content = (
    <Column gap="md">
      <Row gap="xs">
        <TitleRow title={title} caption={caption}>
          <Figure variant="title" value={percentText} color={warningColor} />
        </TitleRow>
        {onPress && <Icon name="chevron-right" size={20} color="textSecondary" />}
      </Row>
      <ProgressBar
        progress={(calculateAttendancePercent(counts) ?? 0) / 100}
        markerPosition={requiredPercent / 100}
        color={warningColor}
      />
    </Column>
  );

  return onPress ? (
    <Touchable accessibilityLabel={accessibilityLabel} hitSlop={spacing.sm} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <Column accessible aria-label={accessibilityLabel}>
      {content}
    </Column>
  );
}
