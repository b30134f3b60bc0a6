export * from './attendance-counts';
export type * from './attendance-records';
export * from './bunk-calculator';
export * from './schemas';
export * from './skip-forecast';
export * from './subject-summaries';
export * from './timetable';
