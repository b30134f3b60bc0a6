export * from './data-store';
export type { ImportConflict, ImportSummary } from './import-journal';
export * from './local-data-store';
export { WriteRejectedError } from './plan-writes';
export * from './query';
export * from './record-storage';
export * from './subscription-registry';
export * from './writes';
