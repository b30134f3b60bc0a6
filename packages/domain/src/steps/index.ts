export * from './query-windows';
export * from './schemas';
export * from './step-estimates';
export * from './step-totals';
