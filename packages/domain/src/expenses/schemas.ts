import type { CollectionDefinitions } from '../validation';

export const expenseCollections = {} satisfies CollectionDefinitions;
