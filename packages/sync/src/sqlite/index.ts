export type { LocalSetting, LocalSettings } from './local-settings';
export * from './open-local-database';
export type { SqlConnection, SqlValue } from './sql-connection';
export type { PendingBatch, QueueState } from './sync-storage';
