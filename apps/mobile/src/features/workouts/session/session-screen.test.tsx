import { buildUpdateWrite } from '@all-one/sync/store';
import { screen } from '@testing-library/react-native';
import { getButton, pickDate } from '../../../../test/interactions';
import { renderApp, runAndFlush } from '../../../../test/render-app';
import {
  buildWorkout,
  getSetCheckbox,
  logSet,
  startWorkout,
} from '../../../../test/workout-fixtures';

const LAST_WEEK_60_KG_8_REPS = buildWorkout('2027-01-07', 'Legs', {
  Squat: [{ weightKg: 60, repCount: 8 }],
});

async function renderNewWorkout(exerciseName, options = {}) {
  const app = await renderApp({ initialRoute: 'Workouts', now: '2027-01-14T18:00:00', ...options });
  await startWorkout(app.user, exerciseName);
  const querySets = async () => (await app.queryRecords('exercises')).at(-1).sets;
  return { ...app, querySets };
}

describe('entering a set', () => {
  it('stores a typed value before the field loses focus', async () => {
    const { user, querySets } = await renderNewWorkout('Squat');

    await user.type(screen.getByLabelText('Squat set 1 reps'), '12', { skipBlur: true });

    expect(await querySets()).toEqual([{ repCount: 12, isPlanned: true }]);
  });

  it.each([
    { name: 'Pull-up', texts: { reps: '12' }, expected: { repCount: 12 } },
    { name: 'Squat', texts: { kg: '62,5', reps: '6' }, expected: { weightKg: 62.5, repCount: 6 } },
    { name: 'Plank', texts: { sec: '90' }, expected: { durationSeconds: 90 } },
    {
      name: 'Running',
      texts: { km: '5.2', min: '28,5' },
      expected: { distanceKm: 5.2, durationSeconds: 1710 },
    },
  ])('stores $texts for $name in nl-BE', async ({ name, texts, expected }) => {
    const { user, querySets } = await renderNewWorkout(name, { locale: { languageTag: 'nl-BE' } });

    await logSet(user, `${name} set 1`, texts);

    expect(await querySets()).toEqual([expected]);
  });

  it('reads 90 lb back as 90 lb', async () => {
    const { user, querySets } = await renderNewWorkout('Squat', { profile: { units: 'imperial' } });

    await logSet(user, 'Squat set 1', { lb: '90', reps: '5' });

    expect(await querySets()).toEqual([{ weightKg: 40.823, repCount: 5 }]);
    expect(screen.getByLabelText('Squat set 1 lb')).toHaveDisplayValue('90');
  });

  it.each([
    { text: '', expected: 'Enter 1 to 999 reps' },
    { text: '1000', expected: 'Enter 1 to 999 reps' },
    { text: '8.5', expected: 'Enter a whole number' },
  ])('refuses to complete a set of "$text" reps', async ({ text, expected }) => {
    const { user, querySets } = await renderNewWorkout('Squat');
    await user.type(screen.getByLabelText('Squat set 1 reps'), text);

    await user.press(getSetCheckbox('Squat set 1'));

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(await querySets()).toEqual([{ isPlanned: true }]);
  });

  it('keeps the typed text when a set is added', async () => {
    const { user } = await renderNewWorkout('Squat');
    await user.paste(screen.getByLabelText('Squat set 1 reps'), '8.5');

    await user.press(getButton('Add set to Squat'));

    expect(screen.getByLabelText('Squat set 1 reps')).toHaveDisplayValue('8.5');
  });

  it('does not move the typed text of a deleted set to the next one', async () => {
    const { user } = await renderNewWorkout('Squat');
    await user.press(getButton('Add set to Squat'));
    await user.paste(screen.getByLabelText('Squat set 1 reps'), '8.5');

    await user.press(getButton('Options for Squat set 1'));
    await user.press(getButton('Delete set'));

    expect(screen.getByLabelText('Squat set 1 reps')).toHaveDisplayValue('');
  });

  it('does not update the covered Workouts screen', async () => {
    const { user } = await renderNewWorkout('Squat');

    await logSet(user, 'Squat set 1', { reps: '8' });

    expect(screen.queryByText('Sets per muscle group', { includeHiddenElements: true })).toBeNull();
  });

  it('marks a set as a warm-up', async () => {
    const { user, querySets } = await renderNewWorkout('Squat');

    await user.press(getButton('Options for Squat set 1'));
    await user.press(screen.getByRole('radio', { name: 'Warm-up' }));

    expect(await querySets()).toMatchObject([{ type: 'warmUp' }]);
  });

  it('keeps a later edit when a deleted set is restored', async () => {
    const { user, querySets } = await renderNewWorkout('Squat');
    await logSet(user, 'Squat set 1', { reps: '8' });
    await user.press(getButton('Add set to Squat'));
    await user.press(getButton('Options for Squat set 1'));
    await user.press(getButton('Delete set'));
    await logSet(user, 'Squat set 1', { reps: '6' });

    await user.press(getButton('Undo'));

    expect(await querySets()).toEqual([{ repCount: 8 }, { repCount: 6 }]);
  });
});

describe('with an earlier workout', () => {
  it("shows and prefills last time's set without counting it", async () => {
    await renderNewWorkout('Squat', { records: LAST_WEEK_60_KG_8_REPS });

    expect(screen.getByText('60 kg × 8')).toBeOnTheScreen();
    expect(screen.getByLabelText('Squat set 1 kg')).toHaveDisplayValue('60');
    expect(screen.getByText('0 kg lifted')).toBeOnTheScreen();
  });

  it('prefills and shows the set of the later of two workouts on one day', async () => {
    const records = [
      ...buildWorkout('2027-01-13', 'Morning', { Squat: [{ weightKg: 60, repCount: 8 }] }),
      ...buildWorkout('2027-01-13', 'Evening', { Squat: [{ weightKg: 70, repCount: 8 }] }),
      buildUpdateWrite('workoutSessions', '2027-01-13-Morning', {
        startedAt: '2027-01-13T07:00:00.000Z',
      }),
      buildUpdateWrite('workoutSessions', '2027-01-13-Evening', {
        startedAt: '2027-01-13T18:00:00.000Z',
      }),
    ];

    await renderNewWorkout('Squat', { records });

    expect(screen.getByText('70 kg × 8')).toBeOnTheScreen();
    expect(screen.getByLabelText('Squat set 1 kg')).toHaveDisplayValue('70');
  });

  it('completes a set and starts the rest timer in one tap while offline', async () => {
    const { user, device } = await renderNewWorkout('Squat', { records: LAST_WEEK_60_KG_8_REPS });
    await runAndFlush(() => device.setOnline(false));

    await user.press(getSetCheckbox('Squat set 1'));

    expect(screen.getByText('480 kg lifted')).toBeOnTheScreen();
    expect(getButton('Rest, 1:00 left')).toBeOnTheScreen();
  });

  it('says when a set is a record', async () => {
    const { user } = await renderNewWorkout('Squat', { records: LAST_WEEK_60_KG_8_REPS });

    await logSet(user, 'Squat set 1', { kg: '62.5' });

    expect(screen.getByText('New record: heaviest weight')).toBeOnTheScreen();
  });

  it.each([
    { button: 'Check and finish', expected: '1 workout this week' },
    { button: 'Leave out and finish', expected: '0 workouts this week' },
  ])('shows "$expected" after "$button" with an unchecked set', async ({ button, expected }) => {
    const { user } = await renderNewWorkout('Squat', { records: LAST_WEEK_60_KG_8_REPS });

    await user.press(getButton('Finish'));
    await user.press(getButton(button));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('the workout', () => {
  it('moves to another date with its exercises', async () => {
    const { user, queryRecords } = await renderNewWorkout('Squat');
    await user.press(getButton('Workout options'));
    await user.press(getButton('Edit name, date or note'));

    await user.press(getButton('Date, Today'));
    await pickDate('2027-01-12');
    await user.press(getButton('Save'));

    expect(await queryRecords('workoutSessions')).toMatchObject([{ date: '2027-01-12' }]);
    expect(await queryRecords('exercises')).toMatchObject([{ date: '2027-01-12' }]);
  });

  it('is deleted with its exercises after a confirmation', async () => {
    const { user, queryRecords } = await renderNewWorkout('Squat');

    await user.press(getButton('Workout options'));
    await user.press(getButton('Delete workout'));
    await user.press(getButton('Delete'));

    expect(screen.getByText('No workouts logged')).toBeOnTheScreen();
    expect(await queryRecords('exercises')).toEqual([]);
  });

  it('moves an exercise up', async () => {
    const { user } = await renderNewWorkout('Squat');
    await user.press(getButton('Add exercise'));
    await user.press(getButton('Add Bench press'));

    await user.press(getButton('Options for Bench press'));
    await user.press(getButton('Move up'));

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Bench press set 1 done');
  });

  it('shows a note on an exercise', async () => {
    const { user } = await renderNewWorkout('Squat');
    await user.press(getButton('Options for Squat'));
    await user.press(getButton('Add note'));

    await user.paste(screen.getByLabelText('Note'), 'Pin 4');
    await user.press(getButton('Save'));

    expect(screen.getByText('Pin 4')).toBeOnTheScreen();
  });
});
