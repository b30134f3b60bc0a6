import { isDateInRange, type DateRange } from '@all-one/domain/dates';
import { calculateBudgetPace, type BudgetUsage } from '@all-one/domain/expenses';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Column,
  Icon,
  ProgressBar,
  radius,
  Row,
  spacing,
  Text,
  useFormatter,
  usePalette,
  type Formatter,
} from '../../../ui';

/** "$12.00 left" or "$3.50 over". */
export function formatRemainder(
  { budget, remainingMinor, isOverBudget }: BudgetUsage,
  formatter: Formatter,
): string {
  return `${formatter.formatAmount(Math.abs(remainingMinor), budget.currency)} ${isOverBudget ? 'over' : 'left'}`;
}

export function BudgetBar({
  usage,
  ...props
}: {
  usage: BudgetUsage;
  height?: number;
  markerPosition?: number;
}): ReactNode {
  return (
    <ProgressBar
      progress={usage.usedPercent / 100}
      color={usage.isOverBudget ? 'error' : usage.budget.category}
      {...props}
    />
  );
}

/** A budget's percent, remainder and bar. The current month also has a today marker and the amount left per day. */
export function BudgetProgress({
  usage,
  monthRange,
}: {
  usage: BudgetUsage;
  monthRange: DateRange;
}): ReactNode {
  const palette = usePalette();
  const formatter = useFormatter();
  const { formatAmount, formatShortAmount, formatPercent, formatCount, today } = formatter;
  const {
    budget: { amountMinor, currency },
    remainingMinor,
    isOverBudget,
  } = usage;
  const color = isOverBudget ? 'error' : 'text';
  const pace = isDateInRange(today, monthRange)
    ? calculateBudgetPace(remainingMinor, today)
    : undefined;

  return (
    <>
      <Row wraps justify="space-between" style={{ columnGap: spacing.sm }}>
        <Text variant="label" weight="regular" color="textSecondary">
          <Text variant="label" weight="semibold" color={color}>
            {formatPercent(usage.usedPercent)}
          </Text>
          {` of ${formatShortAmount(amountMinor, currency)} budget`}
        </Text>
        <Text variant="label" weight="semibold" color={color} isFigure>
          {formatRemainder(usage, formatter)}
        </Text>
      </Row>
      <Column gap="sm">
        <BudgetBar usage={usage} height={12} markerPosition={pace?.elapsedFraction} />
        {pace && (
          <Row
            accessible
            aria-label={`Today is ${formatPercent(pace.elapsedFraction * 100)} through the month`}
            // Lets the label overhang the ends of the bar, which keeps it centred under the marker.
            style={{ marginHorizontal: -spacing.md }}
          >
            <View style={{ flexGrow: pace.elapsedFraction }} />
            <Text variant="caption" weight="semibold">
              Today
            </Text>
            <View style={{ flexGrow: 1 - pace.elapsedFraction }} />
          </Row>
        )}
      </Column>
      {pace && remainingMinor > 0 && (
        <Row
          gap="sm"
          style={{ backgroundColor: palette.accentTint, borderRadius: radius.sm, padding: 10 }}
        >
          <Icon name="wallet-outline" size={18} />
          <Text variant="label" color="accent">
            <Text variant="label" weight="bold" color="accent">
              {formatAmount(pace.dailyAllowanceMinor, currency)} a day
            </Text>
            {` for the ${formatCount(pace.remainingDayCount, 'day')} left`}
          </Text>
        </Row>
      )}
    </>
  );
}
