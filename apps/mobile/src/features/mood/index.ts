export const moodScreens = null;
export const MoodTile = (): null => null;
