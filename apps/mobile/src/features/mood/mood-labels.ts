import type { Mood, MoodDistribution } from '@all-one/domain/mood';
import type { Formatter } from '../../ui';

export const MOOD_LABELS: Record<Mood, string> = {
  angry: 'Angry',
  bad: 'Bad',
  sad: 'Sad',
  okay: 'Okay',
  good: 'Good',
  great: 'Great',
};

export function describeDistribution(
  { positiveCount, entryCount }: MoodDistribution,
  formatter: Formatter,
): string {
  if (entryCount === 0) return 'No entries';
  return `${formatter.formatNumber(positiveCount)} of ${formatter.formatCount(entryCount, 'entry', 'entries')} good or great`;
}
