export { HealthPrivacyLinkHandler } from './health-privacy-link';
export { stepScreens } from './screens';
export { StepGoalSheet } from './step-goal-sheet';
export { StepTrackingProvider } from './step-tracking-provider';
export { StepsTile } from './steps-tile';
