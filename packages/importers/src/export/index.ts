export { buildBackupFile } from './backup';
export { buildCsvFile } from './csv-file';
export type * from './export-types';
