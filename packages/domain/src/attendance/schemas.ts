import type { CollectionDefinitions } from '../validation';

export const attendanceCollections = {} satisfies CollectionDefinitions;
