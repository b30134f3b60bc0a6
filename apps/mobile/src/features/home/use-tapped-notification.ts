import type { TrackerName } from '@all-one/domain/trackers';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { LinkedRoute } from '../../navigation/deep-links';
import { useAppNavigation } from '../../navigation/stack';
import { useServices } from '../../services';

const TRACKER_ROUTES = {
  assignments: 'Assignments',
  attendance: 'Attendance',
  expenses: 'Expenses',
  goals: 'Goals',
  habits: 'Habits',
  mood: 'Mood',
  steps: 'Steps',
  water: 'Water',
  workouts: 'Workouts',
} as const satisfies Record<TrackerName, LinkedRoute>;

/** Opens the screen of a tapped notification. Home calls it because Home is always at the bottom of the stack. */
export function useTappedNotification(): void {
  const navigation = useAppNavigation();
  const { tappedTracker } = useServices().backgroundTasks;
  const tracker = useStore(tappedTracker);

  useEffect(() => {
    if (!tracker) return;
    tappedTracker.setState(null);
    const isWorkoutOpen = navigation
      .getState()
      .routes.some(({ name }) => name === 'WorkoutSession');
    if (tracker !== 'workouts' || !isWorkoutOpen) navigation.navigate(TRACKER_ROUTES[tracker]);
  }, [navigation, tappedTracker, tracker]);
}
