import { fromDayNumber } from '@all-one/domain/dates';
import type { HabitDay } from '@all-one/domain/habits';
import { formatCompactNumber } from '@all-one/domain/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  MAX_CONSTRAINED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  Text,
  Touchable,
  useFormatter,
  usePalette,
  type ColorName,
  type IconName,
} from '../../ui';
import { formatDayStatus } from './habit-text';

interface HabitCellProps {
  habitName: string;
  day: HabitDay;
  onToggle: () => void;
  onEdit: () => void;
}

export function getDayIcon({ status, check }: HabitDay): IconName | undefined {
  if (check) return check.isSkipped ? 'debug-step-over' : 'check-bold';
  if (status === 'unscheduled') return 'circle-small';
  return status === 'missed' ? 'close' : undefined;
}

function getCellColors(
  { status }: HabitDay,
  isToday: boolean,
): { fill: ColorName; content: ColorName } {
  if (status === 'done')
    return isToday
      ? { fill: 'accent', content: 'onAccent' }
      : { fill: 'accentTrack', content: 'accent' };
  return {
    fill: isToday || status === 'unscheduled' ? 'surface' : 'background',
    content: 'textSecondary',
  };
}

/** A check box, or a button that opens the editor when the day has an amount to enter or is skipped. */
export function HabitCell({ habitName, day, onToggle, onEdit }: HabitCellProps): ReactNode {
  const palette = usePalette();
  const formatter = useFormatter();
  const { check, rules, status } = day;
  const date = fromDayNumber(day.dayNumber);
  const isToday = date === formatter.today;
  const isCheckbox = !rules.target && !check?.isSkipped;
  const { fill, content } = getCellColors(day, isToday);
  const icon = getDayIcon(day);

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? check !== undefined : undefined}
      accessibilityLabel={`${habitName}, ${formatter.formatRelativeDate(date)}, ${formatDayStatus(day, formatter)}`}
      onPress={isCheckbox ? onToggle : onEdit}
      onLongPress={onEdit}
      style={styles.target}
    >
      <View
        style={[
          styles.box,
          { backgroundColor: palette[fill] },
          isToday && status !== 'unscheduled' && { borderWidth: 2, borderColor: palette.accent },
        ]}
      >
        {check?.amount === undefined ? (
          icon && <Icon name={icon} size={isToday ? 20 : 16} color={content} />
        ) : (
          <Text
            variant="caption"
            weight="semibold"
            color={content}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          >
            {formatCompactNumber(check.amount, formatter.locale)}
          </Text>
        )}
        {check?.amount !== undefined && status === 'done' && (
          <Icon name="check-bold" size={10} color={content} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    minWidth: 34,
    maxWidth: MIN_TOUCH_SIZE - 2,
    height: 34,
    paddingHorizontal: 2,
    borderRadius: radius.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
