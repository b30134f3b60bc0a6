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

const MIN_TWO_COLUMN_WIDTH = 300;
const MIN_SIDE_LEGEND_WIDTH = 360;
/** How many legend items fit beside the pie. The rest continue below it. */
const SIDE_ITEM_COUNT = 3;

interface CategoryCardProps {
  expenses: readonly Expense[];
  currency: CurrencyCode;
  period: Period;
}

export function CategoryCard({ expenses, currency, period }: CategoryCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatAmount, formatPercent } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const hasSideLegend = width / fontScale >= MIN_SIDE_LEGEND_WIDTH;
  const sideItemCount = hasSideLegend ? SIDE_ITEM_COUNT : 0;
  const cellStyle = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? styles.halfWidth : styles.fullWidth;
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

  const legendItems = slices.map(({ category, label, value, description, onPress }) => (
    <Touchable
      key={category}
      accessibilityLabel={`${description}, ${formatAmount(value, currency)}`}
      onPress={onPress}
      style={styles.legendItem}
    >
      <Icon name={CATEGORY_ICONS[category]} color={category} size={20} />
      <Column fills>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="label" weight="semibold" isFigure>
          {formatAmount(value, currency)}
        </Text>
      </Column>
    </Touchable>
  ));

  return (
    <Card title="By category">
      <Row wraps>
        <Column style={hasSideLegend ? styles.halfWidth : styles.centeredPie}>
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
        </Column>
        {hasSideLegend && <Column style={cellStyle}>{legendItems.slice(0, sideItemCount)}</Column>}
        {legendItems.slice(sideItemCount).map((item) => (
          <Column key={item.key} style={cellStyle}>
            {item}
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  halfWidth: { width: '50%' },
  fullWidth: { width: '100%' },
  centeredPie: { width: '100%', alignItems: 'center', paddingBottom: spacing.sm },
  legendItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.xs,
  },
});
