import { fromDayNumber } from '@all-one/domain/dates';
import {
  calculateCompletionPercent,
  countStreakDays,
  getStreakUnit,
  type Habit,
  type HabitStreaks,
  type Streak,
  type WeekdayCompletion,
} from '@all-one/domain/habits';
import { pluralizeNoun } from '@all-one/domain/numbers';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import {
  BarChart,
  Card,
  Column,
  Figure,
  IconBadge,
  ProgressBar,
  Row,
  Stat,
  StatRow,
  Tag,
  Text,
  useFormatter,
} from '../../ui';
import { formatRules } from './habit-text';
import type { HabitStatistics } from './use-habit-detail';

const LISTED_STREAK_COUNT = 4;
const PERCENT_TICKS = [0, 50, 100];

export function HabitStreakCard({
  habit,
  statistics,
}: {
  habit: Habit;
  statistics: HabitStatistics | undefined;
}): ReactNode {
  const formatter = useFormatter();
  const { formatCount, formatNumber, formatPercent } = formatter;
  const current = statistics?.streaks.current ?? { length: 0, unit: getStreakUnit(habit.schedule) };
  const best = statistics?.streaks.ranked[0] ?? current;
  const week = statistics?.weekCompletion;

  return (
    <Card>
      <Row gap="sm">
        <Column fills>
          <Text variant="label" color="textSecondary">
            Current streak
          </Text>
          <Figure
            value={statistics ? formatNumber(current.length) : ' '}
            suffix={statistics && pluralizeNoun(current.length, current.unit)}
          />
        </Column>
        <IconBadge name="fire" size={56} />
      </Row>
      <Row wraps gap="sm">
        {habit.isArchived && <Tag icon="archive-outline" label="Archived" />}
        <Tag icon="repeat" label={formatRules(habit, formatter)} />
      </Row>
      <Divider />
      <StatRow>
        <Stat value={statistics ? formatCount(best.length, best.unit) : ' '} label="best streak" />
        <Stat
          value={
            week ? `${formatNumber(week.doneCount)} of ${formatNumber(week.requiredCount)}` : ' '
          }
          label="this week"
        />
        <Stat
          value={statistics ? formatPercent(statistics.strengthPercent) : ' '}
          label="strength"
        />
      </StatRow>
    </Card>
  );
}

export function LongestStreaksCard({ streaks }: { streaks: HabitStreaks }): ReactNode {
  const { formatCount, formatDateRange, formatRelativeDate } = useFormatter();
  const listedStreaks = streaks.ranked.slice(0, LISTED_STREAK_COUNT);
  const maxDayCount = Math.max(...listedStreaks.map(countStreakDays));

  function formatDates(streak: Streak): string {
    const startDate = fromDayNumber(streak.startDayNumber);
    const endDate = fromDayNumber(streak.endDayNumber);
    return startDate === endDate
      ? formatRelativeDate(startDate)
      : formatDateRange({ startDate, endDate });
  }

  return (
    <Card title="Longest streaks">
      {listedStreaks.map((streak) => {
        const isCurrent = streak === streaks.current;
        return (
          <Column key={streak.startDayNumber} accessible gap="xs">
            <Row wraps justify="space-between">
              <Text variant="label" color={isCurrent ? 'accent' : 'textSecondary'}>
                {formatDates(streak)}
                {isCurrent && ' · current'}
              </Text>
              <Text variant="label" weight="semibold" isFigure>
                {formatCount(streak.length, streak.unit)}
              </Text>
            </Row>
            <ProgressBar progress={countStreakDays(streak) / maxDayCount} />
          </Column>
        );
      })}
    </Card>
  );
}

export function WeekdayCompletionCard({
  completions,
}: {
  completions: readonly WeekdayCompletion[];
}): ReactNode {
  const { formatPercent, formatWeekday } = useFormatter();
  const bars = completions.map((completion) => {
    const percent = calculateCompletionPercent(completion);
    return {
      value: percent,
      axisLabel: formatWeekday(completion.weekday, 'weekday'),
      description: `${formatWeekday(completion.weekday, 'longWeekday')}: ${formatPercent(percent)}`,
    };
  });
  return (
    <Card title="Completion by weekday" trailingText="Last 12 months">
      <BarChart
        accessibilityLabel="Completion by weekday"
        bars={bars}
        yTicks={PERCENT_TICKS}
        formatTick={formatPercent}
      />
    </Card>
  );
}
