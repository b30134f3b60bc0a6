export * from './rest-timer';
export * from './schemas';
