import type { PatternQuestion } from '@all-one/domain/insights';

/** Each starts a sentence that continues "on 71% of workout days". */
export const OUTCOME_PHRASES: Record<PatternQuestion['outcome'], string> = {
  mood: 'Your mood was good or great',
  expenses: 'You spent more than usual',
  attendance: 'You went to every class',
  habits: 'You kept more of your habits than usual',
  water: 'You drank more water than usual',
  workouts: 'You worked out',
};

const CONDITION_PHRASES: Record<PatternQuestion['condition'], string> = {
  workouts: 'workout days',
  steps: 'days with more steps',
  water: 'days with more water',
  habits: 'days with more habits kept',
  assignments: 'days close to a deadline',
  mood: 'good-mood days',
};

export function describeConditionDays({ condition, usesPreviousDay }: PatternQuestion): string {
  return usesPreviousDay
    ? `days after ${CONDITION_PHRASES[condition]}`
    : CONDITION_PHRASES[condition];
}
