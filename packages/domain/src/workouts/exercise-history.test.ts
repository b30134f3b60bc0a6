import { expect, it } from 'vitest';
import { listExerciseHistory } from './exercise-history';

const SESSIONS = [
  { id: 'morning', date: '2027-01-14', startedAt: '2027-01-14T07:00:00.000Z' },
  { id: 'evening', date: '2027-01-14', startedAt: '2027-01-14T18:00:00.000Z' },
  { id: 'yesterday', date: '2027-01-13' },
];

it('orders exercises by date, then by the start of their session', () => {
  const exercises = [
    { sessionId: 'yesterday' },
    { sessionId: 'morning' },
    { sessionId: 'evening' },
  ];

  expect(listExerciseHistory(exercises, SESSIONS).map(({ sessionId }) => sessionId)).toEqual([
    'evening',
    'morning',
    'yesterday',
  ]);
});

it('omits an exercise whose session is missing', () => {
  expect(listExerciseHistory([{ sessionId: 'deleted' }], SESSIONS)).toEqual([]);
});
