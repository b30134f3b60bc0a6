export { formatHabitAmount, formatRules } from './habit-text';
export { buildHabitDoneWrite } from './habit-writes';
export { HabitsTile } from './habits-tile';
export { habitScreens } from './screens';
export { useActiveHabitHistories } from './use-habits';
