export { MoodTile } from './mood-tile';
export { moodScreens } from './screens';
