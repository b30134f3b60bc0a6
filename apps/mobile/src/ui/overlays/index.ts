export * from './choice-sheets';
export * from './confirm-dialog';
export * from './sheet';
