export * from './daily-goals';
export * from './resolve-profile';
export * from './schemas';
