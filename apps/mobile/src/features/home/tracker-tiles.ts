import type { TrackerName } from '@all-one/domain/trackers';
import type { ComponentType } from 'react';
import { AssignmentsTile } from '../assignments';
import { AttendanceTile } from '../attendance';
import { ExpensesTile } from '../expenses';
import { GoalsTile } from '../goals';
import { HabitsTile } from '../habits';
import { MoodTile } from '../mood';
import { StepsTile } from '../steps';
import { WaterTile } from '../water';
import { WorkoutsTile } from '../workouts';

export const TRACKER_TILES: Record<TrackerName, ComponentType> = {
  assignments: AssignmentsTile,
  attendance: AttendanceTile,
  expenses: ExpensesTile,
  goals: GoalsTile,
  habits: HabitsTile,
  mood: MoodTile,
  steps: StepsTile,
  water: WaterTile,
  workouts: WorkoutsTile,
};
