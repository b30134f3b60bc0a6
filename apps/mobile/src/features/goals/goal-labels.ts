import {
  countDaysLeft,
  getGoalStatus,
  type Goal,
  type GoalCategory,
  type GoalSource,
} from '@all-one/domain/goals';
import type { Formatter, IconName } from '../../ui';

export const CATEGORY_LABELS: Record<GoalCategory, string> = {
  career: 'Career',
  finance: 'Finance',
  fitness: 'Fitness',
  health: 'Health',
  learning: 'Learning',
};

export const CATEGORY_ICONS: Record<GoalCategory, IconName> = {
  career: 'briefcase',
  finance: 'piggy-bank',
  fitness: 'run',
  health: 'heart-pulse',
  learning: 'book-open-variant',
};

export const SOURCE_LABELS: Record<GoalSource, string> = {
  workouts: 'Workouts done',
  steps: 'Steps walked',
  habitChecks: 'Checks of a habit',
  waterGoalDays: 'Days at the water goal',
  assignments: 'Assignments finished',
};

export function formatGoalValue({ currency }: Goal, value: number, formatter: Formatter): string {
  return currency ? formatter.formatShortAmount(value, currency) : formatter.formatNumber(value);
}

export function formatGoalChange(goal: Goal, amount: number, formatter: Formatter): string {
  return (amount < 0 ? '−' : '+') + formatGoalValue(goal, Math.abs(amount), formatter);
}

export function describeGoalStatus(goal: Goal, formatter: Formatter): string {
  const status = getGoalStatus(goal, formatter.today);
  if (status === 'achieved') return 'Achieved';
  if (status === 'expired') return `Expired ${formatter.formatDate(goal.deadline, 'dayMonthYear')}`;
  const daysLeft = countDaysLeft(goal, formatter.today);
  return daysLeft === 0 ? 'Due today' : `${formatter.formatCount(daysLeft, 'day')} left`;
}
