import { sumBy } from '@all-one/domain/arrays';
import { isCompletableSet, type Workout } from '@all-one/domain/workouts';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button, Dialog, useFormatter } from '../../../ui';
import { useSingleFlight } from '../use-single-flight';
import { useSessionActions } from './use-session-actions';

export function FinishButton({
  workout,
  onFinished,
}: {
  workout: Workout;
  onFinished: () => void;
}): ReactNode {
  const { formatCount } = useFormatter();
  const { finishWorkout } = useSessionActions();
  const runSingleFlight = useSingleFlight();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const uncheckedSetCount = sumBy(
    workout.exercises,
    ({ sets, measure }) => sets.filter((set) => isCompletableSet(set, measure)).length,
  );

  function saveAndClose(completesFilledSets: boolean): Promise<void> {
    setIsDialogOpen(false);
    return runSingleFlight(async () => {
      if (await finishWorkout(workout, { completesFilledSets })) onFinished();
    });
  }

  function handlePress(): void {
    Keyboard.dismiss();
    if (uncheckedSetCount > 0) setIsDialogOpen(true);
    else void saveAndClose(false);
  }

  return (
    <>
      <Button variant="filled" size="large" fills label="Finish" onPress={handlePress} />
      {isDialogOpen && (
        <Dialog
          title={`${formatCount(uncheckedSetCount, 'set')} not checked`}
          message="Only checked sets count toward your totals and records."
          onDismiss={() => setIsDialogOpen(false)}
        >
          <Button variant="filled" label="Check and finish" onPress={() => saveAndClose(true)} />
          <Button label="Leave out and finish" onPress={() => saveAndClose(false)} />
          <Button variant="text" label="Keep going" onPress={() => setIsDialogOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
