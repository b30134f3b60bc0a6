import type { TrackerName } from '@all-one/domain/trackers';
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const TRACKER_STYLES: Record<TrackerName, { title: string; icon: IconName }> = {
  goals: { title: 'Goals', icon: 'flag-variant' },
  workouts: { title: 'Workouts', icon: 'dumbbell' },
  expenses: { title: 'Expenses', icon: 'wallet' },
  steps: { title: 'Steps', icon: 'walk' },
  water: { title: 'Water', icon: 'water' },
  habits: { title: 'Habits', icon: 'calendar-check' },
  attendance: { title: 'Attendance', icon: 'school' },
  assignments: { title: 'Assignments', icon: 'clipboard-text' },
  mood: { title: 'Mood', icon: 'emoticon' },
};
