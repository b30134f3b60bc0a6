export { MoodTile } from './mood-tile';
export { moodScreens } from './screens';
export { MOOD_LABELS } from './mood-labels';
