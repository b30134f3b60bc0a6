export * from './goal-form';
export * from './goal-pace';
export * from './goal-progress';
export * from './linked-goals';
export * from './schemas';
