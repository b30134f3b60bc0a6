import { splitIntoChunks } from '@all-one/domain/arrays';
import { fromDayNumber, listWeekdays } from '@all-one/domain/dates';
import {
  getCalendarPageRange,
  listHabitDays,
  type HabitDay,
  type HabitDayStatus,
  type HabitHistory,
} from '@all-one/domain/habits';
import { formatCompactNumber } from '@all-one/domain/numbers';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Column,
  Icon,
  MAX_CONSTRAINED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  PeriodStepper,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
  useFormatter,
  usePalette,
  type ColorName,
} from '../../ui';
import { getDayIcon } from './habit-cell';
import type { HabitDaySelection } from './habit-day-sheet';
import { formatDayStatus } from './habit-text';

const FILL_COLORS: Record<HabitDayStatus, ColorName> = {
  done: 'accent',
  skipped: 'background',
  missed: 'background',
  open: 'background',
  unscheduled: 'surface',
};

function CalendarDay({ day, onPress }: { day: HabitDay; onPress: () => void }): ReactNode {
  const palette = usePalette();
  const formatter = useFormatter();
  const { status, check } = day;
  const date = fromDayNumber(day.dayNumber);
  const isOffTarget = status !== 'done' && check?.amount !== undefined;
  const color = status === 'done' ? 'onAccent' : 'textSecondary';
  const textProps = {
    variant: 'caption',
    color,
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_CONSTRAINED_FONT_SCALE,
  } as const;
  const icon = getDayIcon(day);

  return (
    <Touchable
      accessibilityLabel={`${formatter.formatRelativeDate(date)}, ${formatDayStatus(day, formatter)}`}
      disabled={date > formatter.today}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          { backgroundColor: palette[isOffTarget ? 'accentTint' : FILL_COLORS[status]] },
          date === formatter.today && { borderColor: palette.text },
        ]}
      >
        <Text {...textProps}>
          {formatter.formatDate(date, date.endsWith('-01') ? 'month' : 'day')}
        </Text>
        {check?.amount === undefined ? (
          icon && <Icon name={icon} size={14} color={color} />
        ) : (
          <Text {...textProps} weight="bold">
            {formatCompactNumber(check.amount, formatter.locale)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function HabitCalendarCard({
  history,
  onEditDay,
}: {
  history: HabitHistory;
  onEditDay: (selection: HabitDaySelection) => void;
}): ReactNode {
  const { formatDateRange, formatWeekday, today, weekStart } = useFormatter();
  const [pageIndex, setPageIndex] = useState(0);
  const range = getCalendarPageRange(pageIndex, { today, weekStart });
  const weeks = splitIntoChunks(listHabitDays(history, range, today), 7);

  return (
    <Card>
      <Column style={styles.stepper}>
        <PeriodStepper
          label={formatDateRange(range)}
          unitName="weeks"
          onPrevious={() => setPageIndex(pageIndex + 1)}
          onNext={() => setPageIndex(pageIndex - 1)}
          hasNext={pageIndex > 0}
        />
      </Column>
      <Column style={styles.grid}>
        <Row aria-hidden style={styles.weekdays}>
          {listWeekdays(weekStart).map((weekday) => (
            <Text
              key={weekday}
              variant="caption"
              color="textSecondary"
              align="center"
              style={styles.cell}
            >
              {formatWeekday(weekday, 'narrowWeekday')}
            </Text>
          ))}
        </Row>
        {weeks.map((days, weekIndex) => (
          <Row key={weekIndex} align="stretch">
            {days.map((day) => (
              <CalendarDay
                key={day.dayNumber}
                day={day}
                onPress={() => onEditDay({ habit: history.habit, day })}
              />
            ))}
          </Row>
        ))}
      </Column>
      <Text variant="caption" color="textSecondary">
        Tap a day to change it. A skipped day keeps your streak.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { marginVertical: -spacing.md },
  grid: { marginHorizontal: -spacing.sm },
  weekdays: { paddingBottom: spacing.xs },
  cell: { flex: 1 },
  day: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE - 4,
    margin: 2,
    paddingTop: 3,
    alignItems: 'center',
    gap: 1,
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
