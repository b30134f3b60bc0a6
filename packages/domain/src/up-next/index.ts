export * from './up-next';
