/** In the order in which Home shows them. */
export const TRACKER_NAMES = [
  'steps',
  'water',
  'habits',
  'expenses',
  'goals',
  'workouts',
  'attendance',
  'assignments',
  'mood',
] as const;
export type TrackerName = (typeof TRACKER_NAMES)[number];

export type BundleName = 'all' | 'fitness' | 'money' | 'student' | 'wellbeing';

export const BUNDLES: Record<BundleName, readonly TrackerName[]> = {
  all: TRACKER_NAMES,
  fitness: ['workouts', 'steps', 'water', 'goals'],
  money: ['expenses', 'goals'],
  student: ['attendance', 'assignments', 'goals'],
  wellbeing: ['habits', 'water', 'mood'],
};
