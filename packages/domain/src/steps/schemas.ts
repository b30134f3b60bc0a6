import type { CollectionDefinitions } from '../validation';

export const stepCollections = {} satisfies CollectionDefinitions;
