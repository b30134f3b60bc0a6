import { calculateMoodDistribution, MOODS, type MoodEntry } from '@all-one/domain/mood';
import type { ReactNode } from 'react';
import { BarChart, Card, useFormatter } from '../../ui';
import { describeDistribution, MOOD_LABELS } from './mood-labels';

export function MoodDistributionCard({
  title,
  entries,
}: {
  title: string;
  entries: readonly MoodEntry[];
}): ReactNode {
  const formatter = useFormatter();
  const distribution = calculateMoodDistribution(entries);
  const bars = MOODS.map((mood) => ({
    value: distribution.countByMood[mood],
    color: mood,
    axisLabel: MOOD_LABELS[mood],
    description: `${MOOD_LABELS[mood]}: ${formatter.formatCount(distribution.countByMood[mood], 'entry', 'entries')}`,
  }));
  return (
    <Card title={title} trailingText={describeDistribution(distribution, formatter)}>
      <BarChart accessibilityLabel="Entries per mood" bars={bars} />
    </Card>
  );
}
