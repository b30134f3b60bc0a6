export * from './list-reminders';
export * from './plan-reminders';
export * from './reminder-settings';
export * from './schemas';
