export { settingsScreens } from './screens';
