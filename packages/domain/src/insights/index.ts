export * from './patterns';
export type { ContingencyTable } from './permutation-test';
export * from './review';
