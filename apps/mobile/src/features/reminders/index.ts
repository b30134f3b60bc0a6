export { ReminderPermissionPrompt } from './reminder-permission';
export { reminderScreens } from './screens';
export { useReminderSettings } from './use-reminders';
