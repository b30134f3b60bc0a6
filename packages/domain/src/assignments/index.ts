export * from './assignment-status';
export * from './schemas';
