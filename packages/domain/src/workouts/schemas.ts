import type { CollectionDefinitions } from '../validation';

export const workoutCollections = {} satisfies CollectionDefinitions;
