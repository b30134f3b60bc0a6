import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@all-one/domain/expenses';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { radius, Row, spacing, Text, Touchable, usePalette } from '../../../ui';
import { CategoryBadge } from '../category-badge';
import { CATEGORY_LABELS } from '../expense-labels';

/** The window width, at a font scale of 1, below which the labels of four columns no longer fit. */
const MIN_FOUR_COLUMN_WIDTH = 310;

interface CategoryGridProps {
  value: ExpenseCategory | undefined;
  onChange: (category: ExpenseCategory) => void;
}

export function CategoryGrid({ value, onChange }: CategoryGridProps): ReactNode {
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? '50%' : '25%';
  return (
    <Row wraps role="radiogroup" aria-label="Category" style={styles.grid}>
      {EXPENSE_CATEGORIES.map((category) => {
        const isSelected = category === value;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={CATEGORY_LABELS[category]}
            onPress={() => onChange(category)}
            style={[
              styles.cell,
              { width: cellWidth },
              isSelected && { borderColor: palette.accent },
            ]}
          >
            <CategoryBadge category={category} isFilled={isSelected} />
            <Text variant="caption" weight={isSelected ? 'semibold' : 'regular'}>
              {CATEGORY_LABELS[category]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.sm, marginVertical: -spacing.xs },
  cell: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.sm,
  },
});
