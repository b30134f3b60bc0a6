export * from './collection-definition';
export * from './field-schemas';
export * from './input-schemas';
