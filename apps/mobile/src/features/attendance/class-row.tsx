import { MARK_STATUSES, type MarkStatus, type TimetabledClass } from '@all-one/domain/attendance';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useToday } from '../../services';
import {
  Column,
  Icon,
  MIN_TOUCH_SIZE,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
  useFormatter,
  usePalette,
} from '../../ui';
import { formatClassTimes, STATUS_ICONS, STATUS_LABELS } from './attendance-text';
import { useMarkActions } from './use-mark-actions';

const MIN_TITLE_WIDTH = 112;
const FUTURE_STATUSES: readonly MarkStatus[] = ['cancelled'];
// On a button, "Cancelled" reads as the state of the class and "Cancel" as dismissing the row.
const BUTTON_LABELS: Record<MarkStatus, string> = { ...STATUS_LABELS, cancelled: 'No class' };

interface ClassRowProps {
  timetabledClass: TimetabledClass;
}

// A tap rebuilds every class, but an unchanged mark keeps its identity.
function arePropsEqual(previous: ClassRowProps, next: ClassRowProps): boolean {
  return shallow(previous.timetabledClass, next.timetabledClass);
}

export const ClassRow = memo(function ClassRow({ timetabledClass }: ClassRowProps): ReactNode {
  const { subjectName, date, startTime, mark } = timetabledClass;
  const formatter = useFormatter();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { markClass, deleteMark } = useMarkActions();
  const statuses = date > useToday() ? FUTURE_STATUSES : MARK_STATUSES;
  const classDescription = `${subjectName}, ${formatter.formatRelativeDate(date)} at ${formatter.formatTime(startTime)}`;

  function selectStatus(status: MarkStatus): Promise<boolean> {
    if (status === 'cancelled' && mark?.status === 'cancelled') return deleteMark(mark);
    return markClass(timetabledClass, status);
  }

  function renderStatusButton(status: MarkStatus): ReactNode {
    const isSelected = mark?.status === status;
    const color = isSelected ? 'onAccent' : 'accent';
    const label = BUTTON_LABELS[status];
    return (
      <Touchable
        key={status}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={`${label}, ${classDescription}`}
        onPress={() => selectStatus(status)}
        style={[
          styles.button,
          { backgroundColor: isSelected ? palette.accent : palette.accentTint },
        ]}
      >
        <Icon name={STATUS_ICONS[status]} size={18} color={color} />
        <Text variant="caption" weight="medium" color={color}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row wraps gap="sm" style={styles.row}>
      <Column accessible style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <Text weight="medium">{subjectName}</Text>
        <Text variant="caption" color="textSecondary">
          {formatClassTimes(timetabledClass, formatter)}
        </Text>
      </Column>
      <Row wraps gap="xs" role="radiogroup" aria-label={classDescription} style={styles.buttons}>
        {statuses.map(renderStatusButton)}
      </Row>
    </Row>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.sm },
  // The titles take the remaining width, so the buttons grow only once they wrap to their own line.
  titles: { flexGrow: 100, flexShrink: 1 },
  buttons: { flexGrow: 1, maxWidth: '100%' },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 54,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.xs,
    borderRadius: radius.sm,
  },
});
