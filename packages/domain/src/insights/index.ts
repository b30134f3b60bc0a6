export * from './patterns';
export { calculateRateDifference, type ContingencyTable } from './permutation-test';
export * from './review';
