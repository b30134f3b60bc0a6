import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../display';
import { MIN_TOUCH_SIZE, spacing, usePalette } from '../theme';
import type { SingleChoiceProps } from './option';
import { Touchable } from './touchable';

/** Underlined tabs below a screen's header, which switch its whole body. */
export function TabBar<Value>({ options, value, onChange }: SingleChoiceProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <Row role="tablist" wraps style={[styles.bar, { borderColor: palette.divider }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && { borderColor: palette.accent }]}
          >
            <Text variant="label" weight="semibold" color={isSelected ? 'accent' : 'textSecondary'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, marginBottom: spacing.sm, borderBottomWidth: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
});
