import type { ImportSource } from '@all-one/importers/import';
import { TRACKER_STYLES, type AccentName, type IconName } from '../../ui';

interface SourceLabel {
  title: string;
  /** Which file to choose. */
  hint: string;
  icon: IconName;
  accent: AccentName;
}

export const SOURCE_LABELS: Record<ImportSource, SourceLabel> = {
  loop: {
    title: 'Loop Habit Tracker',
    hint: 'The zip file from “Export as CSV”',
    icon: TRACKER_STYLES.habits.icon,
    accent: 'habits',
  },
  daylio: {
    title: 'Daylio',
    hint: 'Your entries, exported as CSV',
    icon: TRACKER_STYLES.mood.icon,
    accent: 'mood',
  },
  strong: {
    title: 'Strong',
    hint: 'Your workouts, exported as CSV',
    icon: TRACKER_STYLES.workouts.icon,
    accent: 'workouts',
  },
  hevy: {
    title: 'Hevy',
    hint: 'Your workouts, exported as CSV',
    icon: TRACKER_STYLES.workouts.icon,
    accent: 'workouts',
  },
  expenses: {
    title: 'Bank or expense app',
    hint: 'Any CSV with dates and amounts',
    icon: TRACKER_STYLES.expenses.icon,
    accent: 'expenses',
  },
  backup: {
    title: 'Backup',
    hint: 'A backup made in this app',
    icon: 'backup-restore',
    accent: 'text',
  },
};
