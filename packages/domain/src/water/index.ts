export * from './quick-volumes';
export * from './schemas';
export * from './water-totals';
