import { describe, expect, it } from 'vitest';
import { findQuestion, listData, parseLines } from '../../../test/parse-text';

function listSets(preview) {
  return listData(preview, 'exercises').flatMap(({ sets }) => sets);
}

describe('Strong', () => {
  function parseStrong(columns, rows, context = {}) {
    return parseLines(
      [
        `Date,Workout Name,Duration,Exercise Name,Set Order,${columns}`,
        ...rows.map((row) => `2026-03-02 18:00:30,Push,1h 5m,${row}`),
      ],
      context,
    );
  }

  it('keeps the name and the times of a workout', () => {
    expect(listData(parseStrong('kg,Reps', ['Squat,1,60,8']), 'workoutSessions')).toEqual([
      {
        date: '2026-03-02',
        name: 'Push',
        startedAt: '2026-03-02T18:00:00.000Z',
        finishedAt: '2026-03-02T19:05:00.000Z',
      },
    ]);
  });

  it('asks for the unit of a bare Weight column, and suggests that of the profile', () => {
    expect(
      findQuestion(
        parseStrong('Weight,Reps', ['Squat,1,90,8'], { units: 'imperial' }),
        'weightUnit',
      ).suggestedAnswer,
    ).toBe('lb');
  });

  it.each([
    ['kg', '90', 90],
    ['Weight (lbs)', '90', 40.823],
    ['Weight,Weight Unit', '90,lbs', 40.823],
  ])('takes the unit from %s', (columns, cells, weightKg) => {
    expect(listSets(parseStrong(`${columns},Reps`, [`Squat,1,${cells},10.0`]))).toEqual([
      { repCount: 10, weightKg },
    ]);
  });

  it.each([
    ['W', 'warmUp'],
    ['D', 'drop'],
    ['F', 'failure'],
  ])('reads the set order %s as %s', (setOrder, type) => {
    expect(listSets(parseStrong('kg,Reps', [`Squat,${setOrder},60,8`]))).toMatchObject([{ type }]);
  });

  it('does not count a rest timer as a timed set', () => {
    expect(
      listSets(parseStrong('kg,Reps,Seconds', ['Plank,1,0,0,45', 'Plank,Rest Timer,0,0,120'])),
    ).toEqual([{ durationSeconds: 45 }]);
  });

  it('adds a Note row to its exercise', () => {
    expect(
      listData(
        parseStrong('kg,Reps,Notes', ['Squat,Note,,,Low bar', 'Squat,1,60,8,']),
        'exercises',
      ),
    ).toMatchObject([{ note: 'Low bar', sets: [{ repCount: 8 }] }]);
  });

  it('takes the muscle group from the built-in list', () => {
    expect(
      listData(parseStrong('kg,Reps', ['Bench Press (Barbell),1,60,8']), 'exercises'),
    ).toMatchObject([{ muscleGroup: 'chest' }]);
  });

  it('splits an exercise that has more than 50 sets', () => {
    expect(
      listData(parseStrong('kg,Reps', Array(51).fill('Squat,1,60,8')), 'exercises').map(
        ({ sets }) => sets.length,
      ),
    ).toEqual([50, 1]);
  });

  it('skips a set whose weight is out of range', () => {
    expect(parseStrong('kg,Reps', ['Squat,1,60,8', 'Squat,2,6000,8']).skippedRows).toMatchObject([
      { reason: '6000 isn’t a weight that a set can have' },
    ]);
  });
});

describe('Hevy', () => {
  const HEADER =
    'title,start_time,end_time,description,exercise_title,set_index,set_type,weight_lbs,reps,distance_miles,duration_seconds';

  it('converts pounds and miles', () => {
    expect(
      listSets(parseLines([HEADER, 'Legs,"2 Mar 2026, 18:00",,,Sled Push,0,dropset,90,,1,600'])),
    ).toEqual([{ type: 'drop', weightKg: 40.823, distanceKm: 1.609, durationSeconds: 600 }]);
  });

  it('reads French month names in a workout that passes midnight', () => {
    const preview = parseLines([
      HEADER,
      'Nuit,"31 juil. 2026, 23:30","1 août 2026, 00:15",Tard,Squat,0,normal,,8,,',
    ]);

    expect(listData(preview, 'workoutSessions')).toMatchObject([
      { date: '2026-07-31', note: 'Tard', finishedAt: '2026-08-01T00:15:00.000Z' },
    ]);
  });
});
