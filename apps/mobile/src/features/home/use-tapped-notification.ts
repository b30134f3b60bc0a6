import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../navigation/stack';
import { TRACKER_ROUTES } from '../../navigation/tracker-routes';
import { useServices } from '../../services';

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
