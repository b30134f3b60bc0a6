export * from './date-sections';
export * from './deletable-row';
export * from './list-row';
export { ScrollContent } from './scroll-content';
export * from './sectioned-list';
