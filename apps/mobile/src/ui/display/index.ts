export * from './card';
export * from './figures';
export * from './icon';
export * from './stacks';
export * from './tag';
export * from './text';
export * from './title-row';
