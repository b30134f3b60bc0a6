export * from './apply-mutation';
export * from './limits';
export * from './messages';
export * from './record-path';
export * from './validate-record';
