import type { CollectionDefinitions } from '../validation';

export const habitCollections = {} satisfies CollectionDefinitions;
