import type { StepTotal } from '@all-one/domain/steps';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, spacing, Tag, Text, useFormatter } from '../../ui';
import { useStepEstimates } from './use-steps';

export const StepTotalRow = memo(function StepTotalRow({
  date,
  stepCount,
  source,
  isGoalMet,
}: StepTotal): ReactNode {
  const { formatNumber, formatRelativeDate } = useFormatter();
  const { distanceText, distanceUnitLabel, kcalText } = useStepEstimates(stepCount);
  const sourceText = source === 'healthConnect' ? ' · Health Connect' : '';
  return (
    <Row accessible wraps justify="space-between" style={styles.row}>
      <Column style={styles.titles}>
        <Text weight="medium">{formatRelativeDate(date)}</Text>
        <Text
          variant="caption"
          color="textSecondary"
        >{`${distanceText} ${distanceUnitLabel} · ${kcalText} kcal${sourceText}`}</Text>
      </Column>
      <Row gap="sm">
        {isGoalMet && <Tag label="Goal met" />}
        <Text weight="semibold" isFigure>
          {formatNumber(stepCount)}
        </Text>
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  titles: { flexShrink: 1 },
});
