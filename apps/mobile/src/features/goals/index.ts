export { GoalsTile } from './goals-tile';
export { goalScreens } from './screens';
