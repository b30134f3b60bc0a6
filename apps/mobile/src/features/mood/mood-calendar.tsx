import { splitIntoChunks } from '@all-one/domain/arrays';
import {
  getWeekRange,
  isDateInRange,
  listDates,
  listWeekdays,
  type DateRange,
  type LocalDate,
} from '@all-one/domain/dates';
import { calculateDailyMoods, type Mood, type MoodEntry } from '@all-one/domain/mood';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Card,
  Column,
  Icon,
  MAX_CONSTRAINED_FONT_SCALE,
  radius,
  Row,
  Text,
  Touchable,
  useFormatter,
  usePalette,
} from '../../ui';
import { MOOD_ICONS } from './mood-face';
import { MOOD_LABELS } from './mood-labels';

function DayCell({
  date,
  mood,
  onPress,
}: {
  date: LocalDate;
  mood: Mood | undefined;
  onPress: () => void;
}): ReactNode {
  const palette = usePalette();
  const { formatDate, formatRelativeDate, today } = useFormatter();
  return (
    <Touchable
      accessibilityLabel={`${formatRelativeDate(date)}: ${mood ? MOOD_LABELS[mood] : 'nothing logged'}`}
      disabled={date > today}
      onPress={onPress}
      hitSlop={2}
      style={[
        styles.cell,
        { backgroundColor: palette[mood ?? 'background'] },
        date === today && { borderColor: palette.accent },
      ]}
    >
      <Text
        variant="caption"
        weight={mood ? 'semibold' : 'regular'}
        color={mood ? 'onMood' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
      >
        {formatDate(date, 'day')}
      </Text>
      {mood && <Icon name={MOOD_ICONS[mood]} size={18} color="onMood" />}
    </Touchable>
  );
}

interface MoodCalendarProps {
  range: DateRange;
  entries: readonly MoodEntry[];
  onPressDate: (date: LocalDate) => void;
}

export function MoodCalendar({ range, entries, onPressDate }: MoodCalendarProps): ReactNode {
  const { formatWeekday, weekStart } = useFormatter();
  const weekdayStyle = useWindowDimensions().fontScale > 1 ? 'narrowWeekday' : 'weekday';
  const moodByDate = calculateDailyMoods(entries);
  const { startDate } = getWeekRange(range.startDate, weekStart);
  const { endDate } = getWeekRange(range.endDate, weekStart);
  const weeks = splitIntoChunks(listDates({ startDate, endDate }), 7);

  return (
    <Card>
      <Column gap="xs">
        <Row gap="xs" aria-hidden>
          {listWeekdays(weekStart).map((weekday) => (
            <Text
              key={weekday}
              variant="caption"
              color="textSecondary"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
              style={styles.weekday}
            >
              {formatWeekday(weekday, weekdayStyle)}
            </Text>
          ))}
        </Row>
        {weeks.map((dates) => (
          <Row key={dates[0]} gap="xs" align="stretch">
            {dates.map((date) =>
              isDateInRange(date, range) ? (
                <DayCell
                  key={date}
                  date={date}
                  mood={moodByDate.get(date)}
                  onPress={() => onPressDate(date)}
                />
              ) : (
                <View key={date} style={styles.cell} />
              ),
            )}
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
