import type { LocalDate } from '@all-one/domain/dates';
import { calculateProgressPercent } from '@all-one/domain/numbers';
import type { ReactNode } from 'react';
import { Card, Figure, RingSummary, Stat, StatRow, Text, useFormatter } from '../../ui';
import { useStepEstimates, useStepStreak, useStepTotals } from './use-steps';

export function StepDayCard({ date }: { date: LocalDate }): ReactNode {
  const { today, formatNumber, formatRelativeDate } = useFormatter();
  const total = useStepTotals({ startDate: date, endDate: date })?.[0];
  const streak = useStepStreak();
  const { distanceText, distanceUnitLabel, kcalText } = useStepEstimates(total?.stepCount ?? 0);
  const streakText = date === today && streak ? ` · ${formatNumber(streak)}-day streak` : '';

  return (
    <Card>
      <RingSummary
        icon="walk"
        accessibilityLabel="Step goal progress"
        percent={total && calculateProgressPercent(total.stepCount, total.goalStepCount)}
      >
        {total && (
          <>
            <Text variant="label" color="textSecondary">
              {formatRelativeDate(date) + streakText}
            </Text>
            <Figure
              value={formatNumber(total.stepCount)}
              suffix={`of\u00a0${formatNumber(total.goalStepCount)}`}
            />
            <StatRow>
              <Stat value={distanceText} label={distanceUnitLabel} />
              <Stat value={kcalText} label="kcal" />
              <Stat value={formatNumber(total.remainingStepCount)} label="to go" />
            </StatRow>
          </>
        )}
      </RingSummary>
    </Card>
  );
}
