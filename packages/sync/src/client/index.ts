export * from './api-client';
export * from './auth-service';
export type { SyncCredentials } from './send-sync-request';
export * from './sync-client';
export * from './sync-scheduler';
