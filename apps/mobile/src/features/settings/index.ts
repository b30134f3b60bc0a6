export const settingsScreens = null;
