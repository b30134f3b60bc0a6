export * from './durations';
export * from './format-date';
export * from './local-date';
export * from './local-time';
export * from './period';
