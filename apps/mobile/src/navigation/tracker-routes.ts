import type { TrackerName } from '@all-one/domain/trackers';
import type { Routes } from './routes';

export const TRACKER_ROUTES = {
  assignments: 'Assignments',
  attendance: 'Attendance',
  expenses: 'Expenses',
  goals: 'Goals',
  habits: 'Habits',
  mood: 'Mood',
  steps: 'Steps',
  water: 'Water',
  workouts: 'Workouts',
} satisfies Record<TrackerName, keyof Routes>;
