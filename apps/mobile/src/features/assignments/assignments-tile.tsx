import { calculateCompletionPercent } from '@all-one/domain/assignments';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { ProgressBar, Tile, useFormatter, type Formatter, type TileSummary } from '../../ui';
import { useAssignmentOverview, type AssignmentOverview } from './use-assignments';

function buildSummary(
  { unfinishedAssignments, counts }: AssignmentOverview,
  { today, formatNumber, formatPercent }: Formatter,
): TileSummary {
  const dueTodayCount = unfinishedAssignments.filter(({ dueDate }) => dueDate === today).length;
  const figure = { value: formatNumber(dueTodayCount), suffix: 'due today' };
  const completionPercent = calculateCompletionPercent(counts);
  if (completionPercent === null) return { ...figure, caption: 'Add an assignment' };
  const doneText = `${formatPercent(completionPercent)} done`;
  if (counts.overdue === 0) return { ...figure, caption: doneText };
  return {
    ...figure,
    caption: `${formatNumber(counts.overdue)} overdue · ${doneText}`,
    captionColor: 'error',
  };
}

export function AssignmentsTile(): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const overview = useAssignmentOverview();

  return (
    <Tile
      tracker="assignments"
      onPress={() => navigation.navigate('Assignments')}
      summary={overview && buildSummary(overview, formatter)}
      chart={
        overview && (
          <ProgressBar progress={(calculateCompletionPercent(overview.counts) ?? 0) / 100} />
        )
      }
    />
  );
}
