import {
  countComparedDays,
  MIN_PATTERN_DAY_COUNT,
  PATTERN_WEEK_COUNT,
  type PatternResult,
} from '@all-one/domain/insights';
import type { ReactNode } from 'react';
import { Card, SectionHeader, Text, TRACKER_STYLES } from '../../ui';
import { PatternCard } from './pattern-card';
import { describeConditionDays } from './pattern-texts';
import { usePatterns, useVisibleTrackers } from './use-insights';

const MAX_ADVICE_COUNT = 3;

function describeMissingData({ question, table }: PatternResult): string {
  const dayCount = countComparedDays(table);
  const shortfall =
    dayCount < MIN_PATTERN_DAY_COUNT
      ? `${dayCount} of ${MIN_PATTERN_DAY_COUNT} days so far`
      : `needs a mix of ${describeConditionDays(question)} and other days`;
  return `${TRACKER_STYLES[question.outcome].title} with ${TRACKER_STYLES[question.condition].title}: ${shortfall}`;
}

export function PatternsSection(): ReactNode {
  const trackers = useVisibleTrackers();
  const results = usePatterns()?.filter(
    ({ question }) => trackers.includes(question.outcome) && trackers.includes(question.condition),
  );
  if (!results?.length) return null;

  const findings = results.filter(({ status }) => status === 'found');
  const hasTestedQuestion = results.some(({ status }) => status === 'not_found');
  const adviceTexts = results
    .filter(
      ({ status, question }) =>
        status === 'insufficient_data' &&
        !(question.outcome === 'mood' && question.usesPreviousDay),
    )
    .sort((a, b) => countComparedDays(b.table) - countComparedDays(a.table))
    .slice(0, MAX_ADVICE_COUNT)
    .map(describeMissingData);

  return (
    <>
      <SectionHeader title="Patterns" trailingText={`Last ${PATTERN_WEEK_COUNT} weeks`} />
      {findings.map((result) => (
        <PatternCard key={JSON.stringify(result.question)} result={result} />
      ))}
      {findings.length === 0 && hasTestedQuestion && (
        <Card title="No clear pattern yet">
          <Text variant="label" weight="regular" color="textSecondary">
            So far, the differences between your days could be chance.
          </Text>
        </Card>
      )}
      {adviceTexts.length > 0 && (
        <Card title="Keep logging">
          <Text variant="label" weight="regular" color="textSecondary">
            Log these on the same days to see whether they go together.
          </Text>
          {adviceTexts.map((text) => (
            <Text key={text} variant="label">
              {text}
            </Text>
          ))}
        </Card>
      )}
    </>
  );
}
