import { fromDayNumber } from '@all-one/domain/dates';
import {
  calculateCompletion,
  calculateCompletionPercent,
  listHabitDays,
  type HabitDay,
  type HabitHistory,
} from '@all-one/domain/habits';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useCommitWrites } from '../../services';
import { Column, ProgressBar, Row, spacing, Text, useFormatter } from '../../ui';
import { HabitCell } from './habit-cell';
import type { HabitDaySelection } from './habit-day-sheet';
import { HabitLink } from './habit-link';
import { formatRules } from './habit-text';
import { buildHabitCheckWrite, buildHabitUncheckWrite } from './habit-writes';
import type { HabitGridRanges } from './use-habit-grid';

const MIN_NAME_WIDTH = 112;

interface HabitRowProps {
  history: HabitHistory;
  ranges: HabitGridRanges;
  onEditDay: (selection: HabitDaySelection) => void;
}

// A tap rebuilds every history, but the records in them keep their identity.
function arePropsEqual(previous: HabitRowProps, next: HabitRowProps): boolean {
  const listInputs = ({ history, ranges, onEditDay }: HabitRowProps): unknown[] => [
    ranges,
    onEditDay,
    history.habit,
    ...history.changes,
    ...history.checks,
  ];
  return shallow(listInputs(previous), listInputs(next));
}

export const HabitRow = memo(function HabitRow({
  history,
  ranges,
  onEditDay,
}: HabitRowProps): ReactNode {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const commitWrites = useCommitWrites();
  const { habit } = history;
  const completion = calculateCompletion([history], ranges.completionPeriod, formatter);

  function toggleCheck({ dayNumber, check }: HabitDay): void {
    const buildWrite = check ? buildHabitUncheckWrite : buildHabitCheckWrite;
    void commitWrites([buildWrite(habit.id, fromDayNumber(dayNumber))]);
  }

  return (
    <Column style={styles.row}>
      <Row wraps justify="flex-end">
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_NAME_WIDTH * fontScale }}>
          <HabitLink habit={habit} />
        </Column>
        <Row>
          {listHabitDays(history, ranges.cellRange, formatter.today).map((day) => (
            <HabitCell
              key={day.dayNumber}
              habitName={habit.name}
              day={day}
              onToggle={() => toggleCheck(day)}
              onEdit={() => onEditDay({ habit, day })}
            />
          ))}
        </Row>
      </Row>
      <Column gap="xs" style={styles.completion}>
        <ProgressBar height={4} progress={calculateCompletionPercent(completion) / 100} />
        <Row wraps justify="space-between" style={{ columnGap: spacing.sm }}>
          <Text variant="caption" color="textSecondary">
            {formatRules(habit, formatter)}
          </Text>
          <Text variant="caption" color="textSecondary" isFigure>
            {completion.requiredCount === 0
              ? 'Nothing due'
              : `${formatter.formatNumber(completion.doneCount)} of ${formatter.formatCount(completion.requiredCount, 'day')}`}
          </Text>
        </Row>
      </Column>
    </Column>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: 6, paddingBottom: 10 },
  completion: { paddingRight: spacing.sm, paddingTop: 6 },
});
