import type { TrackerName } from '@all-one/domain/trackers';
import type { ComponentType } from 'react';
import { WaterTile } from '../water';

export const TRACKER_TILES: Partial<Record<TrackerName, ComponentType>> = {
  water: WaterTile,
};
