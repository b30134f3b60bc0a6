import type { Routes } from './routes';

export const LINK_PREFIX = 'allone://';

export const LINK_PATHS = {
  Home: '',
  AddExpense: 'expenses/add',
  Assignments: 'assignments',
  Attendance: 'attendance',
  Expenses: 'expenses',
  Goals: 'goals',
  Habits: 'habits',
  Insights: 'insights',
  Mood: 'mood',
  Settings: 'settings',
  Steps: 'steps',
  Water: 'water',
  Workouts: 'workouts',
} satisfies Partial<Record<keyof Routes, string>>;

export type LinkedRoute = keyof typeof LINK_PATHS;

export function buildDeepLink(route: LinkedRoute): string {
  return LINK_PREFIX + LINK_PATHS[route];
}
