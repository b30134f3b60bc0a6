import type { TimetabledClass } from '@all-one/domain/attendance';
import type { StoredRecord } from '@all-one/domain/collections';
import { countDaysBetween } from '@all-one/domain/dates';
import type { HabitHistory } from '@all-one/domain/habits';
import type { UpNextItem } from '@all-one/domain/up-next';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCommitWrites, useRecords } from '../../services';
import {
  Button,
  Checkbox,
  Column,
  IconBadge,
  MAX_CONSTRAINED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  Row,
  spacing,
  Text,
  TRACKER_STYLES,
  useFormatter,
  type ColorName,
} from '../../ui';
import { useAssignmentActions } from '../assignments';
import { useMarkActions } from '../attendance';
import { buildHabitDoneWrite, formatRules } from '../habits';

const MIN_TITLE_WIDTH = 140;
/** Leaves room for a checkbox beside the title at 320 points wide. */
const MAX_TITLE_BASIS = 192;

interface RowFrameProps extends PropsWithChildren {
  tracker: UpNextItem['tracker'];
  title: string;
  caption: string;
  captionColor?: ColorName;
}

function RowFrame({
  tracker,
  title,
  caption,
  captionColor = 'textSecondary',
  children,
}: RowFrameProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const flexBasis = Math.min(MIN_TITLE_WIDTH * fontScale, MAX_TITLE_BASIS);
  return (
    <Row wraps justify="flex-end" style={styles.row}>
      <Row accessible gap="md" style={[styles.titles, { flexBasis }]}>
        {fontScale <= MAX_CONSTRAINED_FONT_SCALE && (
          <IconBadge name={TRACKER_STYLES[tracker].icon} size={36} />
        )}
        <Column fills>
          <Text weight="medium" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color={captionColor} numberOfLines={2}>
            {caption}
          </Text>
        </Column>
      </Row>
      <Row wraps gap="xs" justify="flex-end" style={styles.controls}>
        {children}
      </Row>
    </Row>
  );
}

function ClassRow({ timetabledClass }: { timetabledClass: TimetabledClass }): ReactNode {
  const { subjectName, startTime } = timetabledClass;
  const { markClass } = useMarkActions();
  const time = useFormatter().formatTime(startTime);
  return (
    <RowFrame tracker="attendance" title={subjectName} caption={`Class at ${time}`}>
      <Button
        size="small"
        label="Present"
        accessibilityLabel={`Present, ${subjectName} at ${time}`}
        onPress={() => markClass(timetabledClass, 'present')}
      />
      <Button
        size="small"
        label="Absent"
        accessibilityLabel={`Absent, ${subjectName} at ${time}`}
        onPress={() => markClass(timetabledClass, 'absent')}
      />
    </RowFrame>
  );
}

function AssignmentRow({ assignment }: { assignment: StoredRecord<'assignments'> }): ReactNode {
  const { title, dueDate, subjectId } = assignment;
  const { today, formatCount, formatRelativeDate } = useFormatter();
  const { toggleDone } = useAssignmentActions();
  const subjectName = useRecords('subjects', { ids: subjectId ? [subjectId] : [] })?.[0]?.name;
  const isOverdue = dueDate < today;
  const dueText = isOverdue
    ? `${formatCount(countDaysBetween(dueDate, today), 'day')} overdue`
    : `Due ${formatRelativeDate(dueDate).toLowerCase()}`;
  return (
    <RowFrame
      tracker="assignments"
      title={title}
      caption={subjectName ? `${dueText} · ${subjectName}` : dueText}
      captionColor={isOverdue ? 'error' : undefined}
    >
      <Checkbox
        accessibilityLabel={title}
        isChecked={false}
        onPress={() => toggleDone(assignment)}
      />
    </RowFrame>
  );
}

function HabitRow({ habit }: { habit: HabitHistory['habit'] }): ReactNode {
  const formatter = useFormatter();
  const commitWrites = useCommitWrites();
  return (
    <RowFrame tracker="habits" title={habit.name} caption={formatRules(habit, formatter)}>
      <Checkbox
        accessibilityLabel={habit.name}
        isChecked={false}
        onPress={() =>
          commitWrites([buildHabitDoneWrite(habit, formatter.today)], {
            undoMessage: `Done: ${habit.name}`,
          })
        }
      />
    </RowFrame>
  );
}

export function UpNextRow({ item }: { item: UpNextItem }): ReactNode {
  switch (item.tracker) {
    case 'attendance':
      return <ClassRow timetabledClass={item.timetabledClass} />;
    case 'assignments':
      return <AssignmentRow assignment={item.assignment} />;
    case 'habits':
      return <HabitRow habit={item.habit} />;
  }
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm, paddingVertical: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  controls: { alignContent: 'center', minHeight: MIN_TOUCH_SIZE, maxWidth: '100%' },
});
