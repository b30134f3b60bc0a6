import { addDays } from '@all-one/domain/dates';
import { filterExercises, type MuscleGroup } from '@all-one/domain/workouts';
import { useState, type ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import {
  buildDateSections,
  EmptyState,
  FilterChips,
  IconButton,
  PeriodSelector,
  Screen,
  SectionedList,
  useFormatter,
  usePeriod,
  type Option,
} from '../../ui';
import { MUSCLE_GROUP_LABELS, MUSCLE_GROUP_OPTIONS } from './labels';
import { RoutineList } from './routines/routine-list';
import { useStartWorkout } from './use-start-workout';
import { useWeekOverview, useWorkouts } from './use-workouts';
import { WeekOverviewCard } from './week-overview-card';
import { WorkoutChartCards } from './workout-chart-cards';
import { WorkoutRow } from './workout-row';

const FILTER_OPTIONS: Option<MuscleGroup | null>[] = [
  { value: null, label: 'All' },
  ...MUSCLE_GROUP_OPTIONS,
];

export function WorkoutsScreen({ navigation }: RouteProps<'Workouts'>): ReactNode {
  const formatter = useFormatter();
  const { startEmptyWorkout } = useStartWorkout();
  const [muscleGroup, setMuscleGroup] = useState<MuscleGroup | null>(null);
  const periodControl = usePeriod('week');
  const { period, isCurrent } = periodControl;
  const overview = useWeekOverview();
  // This week's list continues into last week, so that those workouts can be repeated from here.
  const listStartDate =
    isCurrent && period.unit === 'week' ? addDays(period.startDate, -7) : period.startDate;
  const workouts = useWorkouts({ startDate: listStartDate, endDate: period.endDate })?.filter(
    ({ exercises }) => !muscleGroup || filterExercises(exercises, muscleGroup).length > 0,
  );
  const chartedWorkouts = workouts
    ?.filter(({ date }) => date >= period.startDate)
    .map((workout) => ({ ...workout, exercises: filterExercises(workout.exercises, muscleGroup) }));

  return (
    <Screen
      title="Workouts"
      accent="workouts"
      actions={
        <IconButton
          icon="trophy-outline"
          accessibilityLabel="Exercises and records"
          onPress={() => navigation.navigate('ExerciseList')}
        />
      }
      floatingButton={{
        label: 'New workout',
        onPress: () => startEmptyWorkout(period.unit === 'day' ? period.startDate : undefined),
      }}
    >
      <SectionedList
        header={
          overview && (
            <>
              <WeekOverviewCard overview={overview} />
              <RoutineList />
              <PeriodSelector control={periodControl} />
              <FilterChips options={FILTER_OPTIONS} value={muscleGroup} onChange={setMuscleGroup} />
              {chartedWorkouts && <WorkoutChartCards period={period} workouts={chartedWorkouts} />}
            </>
          )
        }
        sections={
          overview &&
          workouts &&
          buildDateSections(workouts, formatter, (_, date) =>
            date < period.startDate ? 'Last week' : '',
          )
        }
        renderItem={(workout) => <WorkoutRow workout={workout} muscleGroup={muscleGroup} />}
        emptyState={
          <EmptyState
            icon="dumbbell"
            title={
              muscleGroup
                ? `Nothing logged for ${MUSCLE_GROUP_LABELS[muscleGroup]}`
                : 'No workouts logged'
            }
            message="Tap New workout, then add your exercises and sets."
          />
        }
      />
    </Screen>
  );
}
