import { buildSetWrite } from '@all-one/sync/store';
import { screen } from '@testing-library/react-native';
import { getButton, pickDate } from '../../../test/interactions';
import { renderApp, runAndFlush } from '../../../test/render-app';

const GOAL = {
  title: 'Linked',
  category: 'fitness',
  unit: 'count',
  startValue: 0,
  currentValue: 0,
  targetValue: 10,
  startDate: '2027-01-10',
  deadline: '2027-01-31',
};
const HABIT = {
  name: 'Stretch',
  schedule: { weekdays: [0, 1, 2, 3, 4, 5, 6] },
  startDate: '2027-01-01',
  sortIndex: 0,
};

function buildWaterWrites(date) {
  return [
    buildSetWrite('waterEntries', date, {
      date,
      loggedAt: `${date}T09:00:00.000Z`,
      volumeMl: 2000,
    }),
  ];
}

/** Each builds the records that add 1 on `date`. */
const SOURCES = [
  { source: 'waterGoalDays', buildWrites: buildWaterWrites },
  {
    source: 'steps',
    buildWrites: (date) =>
      ['phone', 'tablet'].map((deviceId) =>
        buildSetWrite('stepDays', date + deviceId, {
          date,
          deviceId,
          source: 'sensor',
          stepCount: 1,
        }),
      ),
  },
  {
    source: 'habitChecks',
    buildWrites: (date) =>
      ['stretch', 'other'].flatMap((habitId) => [
        buildSetWrite('habits', habitId, HABIT),
        buildSetWrite('habitChecks', `${habitId}_${date}`, { habitId, date }),
      ]),
  },
  {
    source: 'assignments',
    buildWrites: (date) => [
      buildSetWrite('assignments', date, {
        title: 'Essay',
        dueDate: '2027-06-01',
        doneDate: date,
        doneAt: `${date}T09:00:00.000Z`,
      }),
    ],
  },
  {
    source: 'workouts',
    buildWrites: (date) => [
      buildSetWrite('workoutSessions', date, { date }),
      buildSetWrite('exercises', date, {
        sessionId: date,
        date,
        name: 'Squat',
        muscleGroup: 'legs',
        sortIndex: 0,
        sets: [{ repCount: 5 }],
      }),
    ],
  },
];

it.each(SOURCES)('counts $source from the start date on', async ({ source, buildWrites }) => {
  const goal = buildSetWrite('goals', 'linked', {
    ...GOAL,
    source,
    habitId: 'stretch',
    startDate: '2027-01-10',
    targetValue: 10,
  });

  await renderApp({
    initialRoute: 'Goals',
    records: [goal, ...['2027-01-09', '2027-01-10', '2027-01-13'].flatMap(buildWrites)],
  });

  expect(getButton(/^Linked, 20%/)).toBeOnTheScreen();
});

it('lowers the progress when a counted record is deleted', async () => {
  const records = [
    buildSetWrite('goals', 'linked', { ...GOAL, source: 'waterGoalDays' }),
    ...buildWaterWrites('2027-01-12'),
  ];
  const { getSession } = await renderApp({ initialRoute: 'Goals', records });
  expect(getButton(/^Linked, 10%/)).toBeOnTheScreen();

  await runAndFlush(() => getSession().dataStore.remove('waterEntries', '2027-01-12'));

  expect(getButton(/^Linked, 0%/)).toBeOnTheScreen();
});

it('stops counting after the deadline', async () => {
  const goal = buildSetWrite('goals', 'linked', {
    ...GOAL,
    source: 'waterGoalDays',
    deadline: '2027-01-11',
  });

  await renderApp({
    initialRoute: 'Goals',
    records: [goal, ...['2027-01-11', '2027-01-12'].flatMap(buildWaterWrites)],
  });

  expect(getButton(/^Linked, 10%, Expired/)).toBeOnTheScreen();
});

it('counts nothing before a start date in the future', async () => {
  const goal = buildSetWrite('goals', 'linked', {
    ...GOAL,
    source: 'waterGoalDays',
    startDate: '2027-01-20',
  });

  await renderApp({
    initialRoute: 'Goals',
    now: '2027-01-14T12:00:00',
    records: [goal, ...buildWaterWrites('2027-01-14')],
  });

  expect(getButton(/^Linked, 0%/)).toBeOnTheScreen();
});

it('creates a linked goal, which has no +1 button', async () => {
  const { user } = await renderApp({
    initialRoute: 'Goals',
    records: buildWaterWrites('2027-01-12'),
  });
  await user.press(getButton('New goal'));
  await user.paste(screen.getByLabelText('Title'), 'Hydrate');
  await user.paste(screen.getByLabelText('Target'), '4');

  await user.press(getButton(/^Counted/));
  await user.press(screen.getByRole('radio', { name: 'Days at the water goal' }));
  await user.press(getButton(/^Start date/));
  await pickDate('2027-01-01');
  await user.press(getButton('Save'));

  expect(getButton(/^Hydrate, 25%/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '+1 for Hydrate' })).toBeNull();
});
