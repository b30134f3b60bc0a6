import {
  calculateStreaks,
  getStreakUnit,
  listAllHabitIntervals,
  type HabitHistory,
} from '@all-one/domain/habits';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { Icon, MIN_TOUCH_SIZE, Row, Text, Touchable, useFormatter } from '../../ui';
import { useHabitHistory } from './use-habits';

/** A habit's name and streaks. The streaks need its whole history, so they appear after the row. */
export const HabitLink = memo(function HabitLink({
  habit,
}: Pick<HabitHistory, 'habit'>): ReactNode {
  const navigation = useAppNavigation();
  const { formatCount, formatNumber, today, weekStart } = useFormatter();
  const history = useHabitHistory(habit.id);
  const streaks = history && calculateStreaks(listAllHabitIntervals(history, { today, weekStart }));
  const current = streaks?.current ?? { length: 0, unit: getStreakUnit(habit.schedule) };
  const best = streaks?.ranked[0] ?? current;
  const currentText = formatCount(current.length, current.unit);
  const bestText = formatCount(best.length, best.unit);
  const streakColor = current.length > 0 ? 'accent' : 'textSecondary';

  return (
    <Touchable
      accessibilityLabel={
        streaks ? `${habit.name}, streak ${currentText}, best ${bestText}` : habit.name
      }
      onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
      style={{ minHeight: MIN_TOUCH_SIZE, paddingVertical: 4 }}
    >
      <Text weight="semibold">{habit.name}</Text>
      {/* Reserves the line, so that the rows below do not move when the streaks load. */}
      {!streaks && <Text variant="caption"> </Text>}
      {streaks && (
        <Row style={{ gap: 2 }}>
          <Icon name="fire" size={14} color={streakColor} />
          <Text variant="caption" color="textSecondary">
            <Text variant="caption" weight="semibold" color={streakColor}>
              {currentText}
            </Text>
            {` · best\u00a0${best.unit === current.unit ? formatNumber(best.length) : bestText}`}
          </Text>
        </Row>
      )}
    </Touchable>
  );
});
