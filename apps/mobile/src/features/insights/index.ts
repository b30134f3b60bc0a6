export const insightScreens = null;
