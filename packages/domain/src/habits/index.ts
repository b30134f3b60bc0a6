export * from './completion';
export * from './habit-days';
export * from './habit-history';
export * from './habit-intervals';
export * from './habit-units';
export * from './schedules';
export * from './schemas';
export * from './streaks';
