export * from './budgets';
export * from './note-suggestions';
export * from './recurrence';
export * from './schemas';
export * from './totals';
