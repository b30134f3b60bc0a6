export * from './mood-statistics';
export * from './mood-tags';
export * from './schemas';
