import {
  calculateBunkResult,
  isBelowTarget,
  type BunkResult,
  type SubjectCounts,
  type TermForecast,
} from '@all-one/domain/attendance';
import type { ReactNode } from 'react';
import { Column, Icon, Row, Text, useFormatter, type Formatter, type IconName } from '../../ui';
import { formatAttendancePercent, formatClassCount } from './attendance-text';

const RESULT_ICONS: Record<BunkResult['kind'], IconName> = {
  noClasses: 'information',
  canSkip: 'check-circle',
  mustAttend: 'alert-circle',
  unreachable: 'alert-circle',
};

function formatBunkResult(result: BunkResult, targetText: string, formatter: Formatter): string {
  switch (result.kind) {
    case 'noClasses':
      return 'No classes yet';
    case 'canSkip':
      if (result.skippableClassCount === 0) return 'On target, but you can’t skip the next class';
      return `You can skip ${formatClassCount(result.skippableClassCount, formatter)}`;
    case 'mustAttend':
      if (result.neededClassCount === 1) return `Attend the next class to reach ${targetText}`;
      return `Attend the next ${formatClassCount(result.neededClassCount, formatter)} to reach ${targetText}`;
    case 'unreachable':
      return `Cannot reach ${targetText}`;
  }
}

function formatRemainingClasses(
  { remainingClassCount, skippableClassCount }: Extract<TermForecast, { kind: 'reachable' }>,
  formatter: Formatter,
): string {
  if (remainingClassCount === 0) return 'No classes left this term';
  const advice =
    skippableClassCount === 0
      ? 'skip none'
      : `skip up to ${formatter.formatNumber(skippableClassCount)}`;
  return `${formatClassCount(remainingClassCount, formatter)} left this term: ${advice}`;
}

function AdviceLine({
  icon,
  text,
  isWarning,
}: {
  icon: IconName;
  text: string;
  isWarning?: boolean;
}): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} size={18} color={isWarning ? 'error' : 'accent'} />
      <Text variant="label" color={isWarning ? 'error' : 'text'}>
        {text}
      </Text>
    </Row>
  );
}

export function BunkAdvice({
  subject,
  counts,
  termForecast,
}: SubjectCounts & { termForecast: TermForecast | undefined }): ReactNode {
  const formatter = useFormatter();
  const targetText = formatter.formatPercent(subject.requiredPercent);

  // The bunk result would ask for more classes than the term has left.
  if (termForecast?.kind === 'unreachable') {
    const bestPercentText = formatAttendancePercent(termForecast.bestCounts, formatter);
    return (
      <AdviceLine
        icon="alert-circle"
        isWarning
        text={`Cannot reach ${targetText} this term: ${bestPercentText} at best`}
      />
    );
  }

  const result = calculateBunkResult(counts, subject.requiredPercent);
  return (
    <Column gap="xs">
      <AdviceLine
        icon={RESULT_ICONS[result.kind]}
        isWarning={isBelowTarget(counts, subject.requiredPercent)}
        text={formatBunkResult(result, targetText, formatter)}
      />
      {termForecast && (
        <AdviceLine icon="calendar-end" text={formatRemainingClasses(termForecast, formatter)} />
      )}
    </Column>
  );
}
