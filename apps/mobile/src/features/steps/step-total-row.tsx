import type { StepTotal } from '@all-one/domain/steps';
import { memo, type ReactNode } from 'react';
import { ListRow, Row, Tag, Text, useFormatter } from '../../ui';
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
    <ListRow
      title={formatRelativeDate(date)}
      subtitle={`${distanceText} ${distanceUnitLabel} · ${kcalText} kcal${sourceText}`}
      trailing={
        <Row wraps gap="sm" justify="flex-end" style={{ maxWidth: '56%' }}>
          {isGoalMet && <Tag label="Goal met" />}
          <Text weight="semibold" isFigure>
            {formatNumber(stepCount)}
          </Text>
        </Row>
      }
    />
  );
});
