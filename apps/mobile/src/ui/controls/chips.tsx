import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, Text } from '../display';
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  usePalette,
  type ColorName,
  type IconName,
} from '../theme';
import type { SingleChoiceProps } from './option';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
  icon?: IconName;
  /** The default suits a chip on a card. */
  unselectedColor?: ColorName;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel = label,
  icon,
  unselectedColor = 'background',
}: ChipProps): ReactNode {
  const palette = usePalette();
  const contentColor = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
      style={[styles.chip, { backgroundColor: palette[isSelected ? 'accent' : unselectedColor] }]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text variant="label" color={contentColor}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A row of filters that scrolls sideways to the edges of the screen. */
export function FilterChips<Value>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          unselectedColor="surface"
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 40,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
