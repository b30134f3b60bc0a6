import type { AssignmentRoutes } from '../features/assignments/routes';
import type { AttendanceRoutes } from '../features/attendance/routes';
import type { DataTransferRoutes } from '../features/data-transfer/routes';
import type { ExpenseRoutes } from '../features/expenses/routes';
import type { GoalRoutes } from '../features/goals/routes';
import type { HabitRoutes } from '../features/habits/routes';
import type { InsightRoutes } from '../features/insights/routes';
import type { MoodRoutes } from '../features/mood/routes';
import type { ReminderRoutes } from '../features/reminders/routes';
import type { SettingsRoutes } from '../features/settings/routes';
import type { SignInRoutes } from '../features/sign-in/routes';
import type { StepRoutes } from '../features/steps/routes';
import type { WaterRoutes } from '../features/water/routes';
import type { WorkoutRoutes } from '../features/workouts/routes';

export type Routes = { Home: undefined } & AssignmentRoutes &
  AttendanceRoutes &
  DataTransferRoutes &
  ExpenseRoutes &
  GoalRoutes &
  HabitRoutes &
  InsightRoutes &
  MoodRoutes &
  ReminderRoutes &
  SettingsRoutes &
  SignInRoutes &
  StepRoutes &
  WaterRoutes &
  WorkoutRoutes;
