export { waterScreens } from './screens';
export { WaterGoalSheet } from './water-goal-sheet';
export { WaterTile } from './water-tile';
