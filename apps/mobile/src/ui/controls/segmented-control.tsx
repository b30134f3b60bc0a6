import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../display';
import { MIN_TOUCH_SIZE, radius, spacing, usePalette } from '../theme';
import type { Option, SingleChoiceProps } from './option';
import { Touchable } from './touchable';

export interface SegmentOption<Value> extends Option<Value> {
  /** Follows the label, in a badge of the error colour. */
  badgeText?: string;
}

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  options: readonly SegmentOption<Value>[];
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: palette.divider }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={
              option.badgeText ? `${option.label} ${option.badgeText}` : option.label
            }
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 6, bottom: 6 }}
            style={[styles.segment, isSelected && { backgroundColor: palette.surface }]}
          >
            <Text
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'accent' : 'textSecondary'}
            >
              {option.label}
            </Text>
            {option.badgeText !== undefined && (
              <View style={[styles.badge, { backgroundColor: palette.error }]}>
                <Text variant="caption" weight="semibold" color="onAccent" align="center" isFigure>
                  {option.badgeText}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: 24 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: 6,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: 21,
  },
  badge: { minWidth: 20, paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.full },
});
