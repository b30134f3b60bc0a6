export { insightScreens } from './screens';
