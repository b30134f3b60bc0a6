import { findMuscleGroup } from '@all-one/domain/workouts';
import { buildSetWrite } from '@all-one/sync/store';
import { screen } from '@testing-library/react-native';
import { getButton } from './interactions';

/** The writes of one finished workout. `setsByName` maps each exercise's name to its sets. */
export function buildWorkout(date, name, setsByName) {
  const sessionId = `${date}-${name}`;
  const exerciseWrites = Object.entries(setsByName).map(([exerciseName, sets], sortIndex) =>
    buildSetWrite('exercises', `${sessionId}-${sortIndex}`, {
      sessionId,
      date,
      name: exerciseName,
      muscleGroup: findMuscleGroup(exerciseName),
      sortIndex,
      sets,
    }),
  );
  return [buildSetWrite('workoutSessions', sessionId, { date, name }), ...exerciseWrites];
}

/** From the Workouts screen, opens a new workout with one exercise. */
export async function startWorkout(user, exerciseName) {
  await user.press(getButton('New workout'));
  await user.press(getButton('Add exercise'));
  await user.paste(screen.getByLabelText('Exercise name'), exerciseName);
  await user.press(getButton(`Add ${exerciseName}`));
}

export function getSetCheckbox(setName) {
  return screen.getByRole('checkbox', { name: `${setName} done` });
}

/** `textsByUnit` maps each column's unit, such as `kg` or `reps`, to the text to enter. */
export async function logSet(user, setName, textsByUnit) {
  for (const [unitLabel, text] of Object.entries(textsByUnit))
    await user.paste(screen.getByLabelText(`${setName} ${unitLabel}`), text);
  await user.press(getSetCheckbox(setName));
}
