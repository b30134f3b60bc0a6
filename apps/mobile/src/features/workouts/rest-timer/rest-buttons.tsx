import { formatDuration, type ExerciseTemplate, type RestTimer } from '@all-one/domain/workouts';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useLocalSetting } from '../../../services';
import { Button } from '../../../ui';
import { ExtendRestButton } from './extend-rest-button';
import { RestSheet } from './rest-sheet';
import { REST_DURATION_SECONDS, REST_TIMER, useRemainingSeconds } from './use-rest-timer';

function CountdownButton({ timer, onPress }: { timer: RestTimer; onPress: () => void }): ReactNode {
  const remainingText = formatDuration(useRemainingSeconds(timer));
  return (
    <Button
      size="large"
      fills
      icon="timer-outline"
      label={remainingText}
      accessibilityLabel={`Rest, ${remainingText} left`}
      onPress={onPress}
    />
  );
}

/** The rest controls in the session editor's footer. */
export function RestButtons({ exercises }: { exercises: readonly ExerciseTemplate[] }): ReactNode {
  const timer = useLocalSetting(REST_TIMER);
  const durationSeconds = useLocalSetting(REST_DURATION_SECONDS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      {timer ? (
        <>
          <CountdownButton timer={timer} onPress={openSheet} />
          <ExtendRestButton />
        </>
      ) : (
        <Button
          size="large"
          fills
          icon="timer-outline"
          label={`Rest ${formatDuration(durationSeconds)}`}
          accessibilityLabel="Rest"
          onPress={openSheet}
        />
      )}
      {isSheetOpen && <RestSheet exercises={exercises} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
