import { countComparedDays, type PatternResult } from '@all-one/domain/insights';
import { capitalizeFirstLetter } from '@all-one/domain/text';
import type { ReactNode } from 'react';
import {
  Card,
  Column,
  IconBadge,
  ProgressBar,
  Row,
  Text,
  TRACKER_STYLES,
  useFormatter,
  type ColorName,
} from '../../ui';
import { describeConditionDays, OUTCOME_PHRASES } from './pattern-texts';

interface RateBarProps {
  label: string;
  outcomeCount: number;
  dayCount: number;
  color: ColorName;
}

function RateBar({ label, outcomeCount, dayCount, color }: RateBarProps): ReactNode {
  const { formatCount, formatNumber, formatPercent } = useFormatter();
  return (
    <Column gap="xs" accessible>
      <Row gap="sm" align="flex-end" justify="space-between">
        <Text variant="label">
          {capitalizeFirstLetter(label)}{' '}
          <Text variant="caption" color="textSecondary">
            {formatNumber(outcomeCount)} of {formatCount(dayCount, 'day')}
          </Text>
        </Text>
        <Text variant="heading" isFigure style={{ flexShrink: 0 }}>
          {formatPercent((outcomeCount * 100) / dayCount)}
        </Text>
      </Row>
      <ProgressBar progress={outcomeCount / dayCount} color={color} height={12} />
    </Column>
  );
}

export function PatternCard({ result: { question, table } }: { result: PatternResult }): ReactNode {
  const { formatCount, formatPercent } = useFormatter();
  const { conditionDayCount, conditionOutcomeCount, otherDayCount, otherOutcomeCount } = table;
  const conditionDays = describeConditionDays(question);
  const conditionPercent = formatPercent((conditionOutcomeCount * 100) / conditionDayCount);
  const otherPercent = formatPercent((otherOutcomeCount * 100) / otherDayCount);

  return (
    <Card>
      <Row gap="md">
        <IconBadge name={TRACKER_STYLES[question.outcome].icon} color={question.outcome} />
        <Text weight="semibold">{`${OUTCOME_PHRASES[question.outcome]} on ${conditionPercent} of ${conditionDays}, and on ${otherPercent} of other days.`}</Text>
      </Row>
      <RateBar
        label={conditionDays}
        outcomeCount={conditionOutcomeCount}
        dayCount={conditionDayCount}
        color={question.outcome}
      />
      <RateBar
        label="other days"
        outcomeCount={otherOutcomeCount}
        dayCount={otherDayCount}
        color="outline"
      />
      <Text variant="caption" color="textSecondary">
        From {formatCount(countComparedDays(table), 'day')} of your entries. The two go together,
        which does not show that one causes the other.
      </Text>
    </Card>
  );
}
