import type { TrackerName } from '@all-one/domain/trackers';

/** Lets the importer recognize the expenses of an exported file as ones that it already has. */
export const EXPENSE_ID_COLUMN = 'All One ID';

export const CSV_HEADERS: Record<TrackerName, string[]> = {
  steps: ['Date', 'Steps'],
  water: ['Date', 'Time', 'Volume (ml)'],
  habits: ['Date', 'Habit', 'Status', 'Amount', 'Unit'],
  expenses: ['Date', 'Amount', 'Currency', 'Category', 'Note', EXPENSE_ID_COLUMN],
  goals: [
    'Goal',
    'Category',
    'Currency',
    'Start',
    'Current',
    'Target',
    'Deadline',
    'Entry date',
    'Entry amount',
  ],
  workouts: [
    'Date',
    'Time',
    'Workout',
    'Minutes',
    'Workout note',
    'Exercise',
    'Muscle group',
    'Exercise note',
    'Set',
    'Set type',
    'Reps',
    'Weight (kg)',
    'Seconds',
    'Distance (km)',
  ],
  attendance: ['Date', 'Time', 'Subject', 'Status', 'Classes'],
  assignments: ['Due date', 'Title', 'Subject', 'Done on'],
  mood: ['Date', 'Time', 'Mood', 'Activities', 'Note'],
};
