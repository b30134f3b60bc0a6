import { listDates, type DateRange } from '@all-one/domain/dates';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  MAX_CONSTRAINED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  Row,
  RowDivider,
  spacing,
  Text,
  useFormatter,
} from '../../ui';

export function HabitGridHeader({
  habitCount,
  cellRange,
}: {
  habitCount: number;
  cellRange: DateRange;
}): ReactNode {
  const { formatCount, formatDate, today } = useFormatter();
  return (
    <>
      <Row style={styles.header}>
        <Column fills>
          <Text variant="caption" color="textSecondary">
            {formatCount(habitCount, 'habit')}
          </Text>
        </Column>
        {listDates(cellRange).map((date) => (
          <Text
            key={date}
            aria-hidden
            variant="caption"
            align="center"
            color={date === today ? 'accent' : 'textSecondary'}
            weight={date === today ? 'semibold' : 'regular'}
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
            style={styles.date}
          >
            {`${date === today ? 'Today' : formatDate(date, 'weekday')}\n${formatDate(date, 'day')}`}
          </Text>
        ))}
      </Row>
      <RowDivider />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: 10 },
  date: { width: MIN_TOUCH_SIZE },
});
