export { CATEGORY_OPTIONS } from './expenses/category-resolver';
export * from './expenses/expense-edits';
export { assertFileSize } from './files/file-limits';
export * from './get-answer';
export { ImportError } from './import-error';
export type * from './import-types';
export * from './parse-import-file';
export * from './summarize-records';
