import type { MuscleGroup } from '@all-one/domain/workouts';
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
import { UpdateWhileFocused } from './update-while-focused';
import { usePeriodWorkouts } from './use-period-workouts';
import { useStartWorkout } from './use-start-workout';
import { useWeekOverview } from './use-workouts';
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
  const { period } = periodControl;
  const overview = useWeekOverview();
  const history = usePeriodWorkouts(periodControl, muscleGroup);
  const sections =
    history &&
    buildDateSections(history.listedWorkouts, formatter, (_, date) =>
      date < history.period.startDate ? 'Last week' : '',
    );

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
      {/* The session editor, which opens above this screen, writes on each keystroke. */}
      <UpdateWhileFocused>
        <SectionedList
          header={
            overview && (
              <>
                <WeekOverviewCard overview={overview} />
                <RoutineList />
                <PeriodSelector control={periodControl} />
                <FilterChips
                  options={FILTER_OPTIONS}
                  value={muscleGroup}
                  onChange={setMuscleGroup}
                />
                {history && (
                  <WorkoutChartCards period={history.period} workouts={history.chartedWorkouts} />
                )}
              </>
            )
          }
          sections={overview && sections}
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
      </UpdateWhileFocused>
    </Screen>
  );
}
