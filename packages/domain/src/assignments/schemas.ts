import type { CollectionDefinitions } from '../validation';

export const assignmentCollections = {} satisfies CollectionDefinitions;
