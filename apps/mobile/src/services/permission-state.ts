export type PermissionState = 'undetermined' | 'granted' | 'denied';
