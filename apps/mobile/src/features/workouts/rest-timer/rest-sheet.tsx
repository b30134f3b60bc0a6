import { findNextSet, type ExerciseTemplate } from '@all-one/domain/workouts';
import type { ReactNode } from 'react';
import { useLocalSetting } from '../../../services';
import { Button, Column, radius, Row, Sheet, spacing, Text, usePalette } from '../../../ui';
import { useWorkoutFormatter } from '../use-workout-formatter';
import { ExtendRestButton } from './extend-rest-button';
import { RestAlertHint } from './rest-alert-hint';
import { RestDurationSlider } from './rest-duration-slider';
import { CountdownRing, RestRing } from './rest-ring';
import { REST_DURATION_SECONDS, REST_TIMER, useRestTimerActions } from './use-rest-timer';

function NextSetRow({ exercises }: { exercises: readonly ExerciseTemplate[] }): ReactNode {
  const palette = usePalette();
  const { formatSet } = useWorkoutFormatter();
  const nextSet = findNextSet(exercises);
  if (!nextSet) return null;
  return (
    <Row
      wraps
      justify="space-between"
      style={{
        columnGap: spacing.sm,
        padding: spacing.md,
        borderRadius: radius.sm,
        backgroundColor: palette.background,
      }}
    >
      <Text variant="label">
        Next: {nextSet.name}, set {nextSet.setNumber}
      </Text>
      <Text variant="label" weight="semibold">
        {formatSet(nextSet.set)}
      </Text>
    </Row>
  );
}

export function RestSheet({
  exercises,
  onClose,
}: {
  exercises: readonly ExerciseTemplate[];
  onClose: () => void;
}): ReactNode {
  const { startTimer, stopTimer } = useRestTimerActions();
  const timer = useLocalSetting(REST_TIMER);
  const durationSeconds = useLocalSetting(REST_DURATION_SECONDS);

  function skipRest(): void {
    onClose();
    void stopTimer();
  }

  return (
    <Sheet
      title="Rest"
      onClose={onClose}
      footer={
        timer ? (
          <Row wraps gap="sm">
            <Button size="large" fills icon="restart" label="Restart" onPress={startTimer} />
            <Button
              variant="filled"
              size="large"
              fills
              icon="skip-next"
              label="Skip rest"
              onPress={skipRest}
            />
          </Row>
        ) : (
          <Button
            variant="filled"
            size="large"
            icon="play"
            label="Start rest"
            onPress={startTimer}
          />
        )
      }
    >
      <Column align="center" gap="sm">
        {timer ? (
          <CountdownRing timer={timer} />
        ) : (
          <RestRing seconds={durationSeconds} progress={1} caption="ready" />
        )}
        {timer && <ExtendRestButton />}
      </Column>
      <NextSetRow exercises={exercises} />
      <RestDurationSlider />
      <RestAlertHint />
    </Sheet>
  );
}
