import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../display';
import { MIN_TOUCH_SIZE, spacing, usePalette } from '../theme';
import type { SingleChoiceProps } from './option';
import { Touchable } from './touchable';

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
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
            accessibilityLabel={option.label}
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
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: 21,
  },
});
