import {
  calculateAttendancePercent,
  isBelowTarget,
  listSubjectCounts,
  sumCounts,
  type SubjectCounts,
} from '@all-one/domain/attendance';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { ProgressBar, Tile, useFormatter, type Formatter, type TileSummary } from '../../ui';
import { formatAttendancePercent } from './attendance-text';
import { useAttendanceRecords } from './use-attendance-records';

function buildCaption(
  subjects: readonly SubjectCounts[],
  { formatCount }: Formatter,
): Omit<TileSummary, 'value'> {
  if (subjects.length === 0) return { caption: 'Add your subjects' };
  if (subjects.every(({ counts }) => counts.totalCount === 0))
    return { caption: 'Mark your first class' };
  const belowTargetCount = subjects.filter(({ subject, counts }) =>
    isBelowTarget(counts, subject.requiredPercent),
  ).length;
  if (belowTargetCount === 0) return { caption: 'Every subject on target' };
  return {
    caption: `${formatCount(belowTargetCount, 'subject')} below target`,
    captionColor: 'error',
  };
}

export function AttendanceTile(): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const records = useAttendanceRecords();
  const subjects = records ? listSubjectCounts(records) : [];
  const overallCounts = sumCounts(subjects.map(({ counts }) => counts));

  return (
    <Tile
      tracker="attendance"
      onPress={() => navigation.navigate('Attendance')}
      summary={
        records && {
          value: formatAttendancePercent(overallCounts, formatter),
          ...buildCaption(subjects, formatter),
        }
      }
      chart={
        records && <ProgressBar progress={(calculateAttendancePercent(overallCounts) ?? 0) / 100} />
      }
    />
  );
}
