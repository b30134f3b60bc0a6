export * from './arithmetic';
export * from './format-number';
export * from './parse-number';
