import { listWeekdays } from '@all-one/domain/dates';
import { pluralizeNoun } from '@all-one/domain/numbers';
import type { ReactNode } from 'react';
import { Button, Card, Column, Figure, IconBadge, Row, Text, useFormatter } from '../../ui';
import { useStartWorkout } from './use-start-workout';
import type { WeekOverview } from './use-workouts';

export function WeekOverviewCard({ overview }: { overview: WeekOverview }): ReactNode {
  const { weekStart, formatNumber, formatCount, formatWeekday } = useFormatter();
  const { openWorkout } = useStartWorkout();
  const { doneWorkoutCount, dailySetCounts, activeWorkout, caption } = overview;

  return (
    <Card>
      <Column>
        <Figure
          value={formatNumber(doneWorkoutCount)}
          suffix={`${pluralizeNoun(doneWorkoutCount, 'workout')} this week`}
        />
        <Text variant="label" color="textSecondary">
          {caption}
        </Text>
      </Column>
      <Row justify="space-between">
        {listWeekdays(weekStart).map((weekday, index) => {
          const setCount = dailySetCounts[index] ?? 0;
          return (
            <Column
              key={weekday}
              accessible
              aria-label={`${formatWeekday(weekday, 'longWeekday')}: ${formatCount(setCount, 'set')}`}
              align="center"
              gap="xs"
            >
              {setCount > 0 ? (
                <IconBadge name="dumbbell" size={32} isFilled />
              ) : (
                <IconBadge name="circle-small" size={32} color="outline" />
              )}
              <Text variant="caption" color="textSecondary">
                {formatWeekday(weekday, 'narrowWeekday')}
              </Text>
            </Column>
          );
        })}
      </Row>
      {activeWorkout && (
        <Button
          variant="filled"
          icon="play"
          label="Continue workout"
          onPress={() => openWorkout(activeWorkout)}
        />
      )}
    </Card>
  );
}
