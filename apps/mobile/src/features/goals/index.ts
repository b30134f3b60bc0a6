export { GoalsTile } from './goals-tile';
export { goalScreens } from './screens';
export { formatGoalChange } from './goal-labels';
