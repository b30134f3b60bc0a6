import type { Period } from '@all-one/domain/dates';
import { listCategoryTotals, sumExpenses, type Expense } from '@all-one/domain/expenses';
import type { CurrencyCode } from '@all-one/domain/money';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../../../navigation/stack';
import {
  Card,
  Column,
  EmptyState,
  Icon,
  MAX_CONSTRAINED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  Row,
  spacing,
  Text,
  Touchable,
  useFormatter,
} from '../../../ui';
import { PieChart } from '../../../ui/charts/pie-chart';
import { CATEGORY_ICONS, CATEGORY_LABELS } from '../expense-labels';

const MIN_LEGEND_WIDTH = 168;

interface CategoryCardProps {
  expenses: readonly Expense[];
  currency: CurrencyCode;
  period: Period;
}

export function CategoryCard({ expenses, currency, period }: CategoryCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatAmount, formatPercent } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const totalMinor = sumExpenses(expenses, currency);
  const slices = listCategoryTotals(expenses, currency).map(({ category, amountMinor }) => {
    const label = CATEGORY_LABELS[category];
    const percentText = formatPercent((amountMinor * 100) / totalMinor);
    return {
      category,
      label,
      percentText,
      value: amountMinor,
      color: category,
      description: `${label} ${percentText}`,
      onPress: () => navigation.navigate('CategoryExpenses', { category, currency, period }),
    };
  });
  const [largestSlice] = slices;
  if (!largestSlice)
    return (
      <EmptyState
        icon="chart-donut"
        title="Nothing spent"
        message="Add an expense to see where your money goes."
      />
    );

  return (
    <Card title="By category">
      <Row wraps gap="lg" justify="center">
        <PieChart accessibilityLabel="Spending by category" slices={slices}>
          <Text variant="title" isFigure maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
            {largestSlice.percentText}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          >
            {largestSlice.label}
          </Text>
        </PieChart>
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_LEGEND_WIDTH * fontScale }}>
          {slices.map(({ category, label, value, description, onPress }) => (
            <Touchable
              key={category}
              accessibilityLabel={`${description}, ${formatAmount(value, currency)}`}
              onPress={onPress}
              style={styles.legendRow}
            >
              <Icon name={CATEGORY_ICONS[category]} color={category} size={20} />
              <Row fills wraps justify="space-between" style={{ columnGap: spacing.xs }}>
                <Text variant="label">{label}</Text>
                <Text variant="label" isFigure>
                  {formatAmount(value, currency)}
                </Text>
              </Row>
            </Touchable>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  legendRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
});
