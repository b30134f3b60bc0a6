import { formatDuration, type RestTimer } from '@all-one/domain/workouts';
import type { ReactNode } from 'react';
import { Easing, type WithTimingConfig } from 'react-native-reanimated';
import { Icon, MAX_CONSTRAINED_FONT_SCALE, ProgressRing, Text } from '../../../ui';
import { useRemainingSeconds } from './use-rest-timer';

const TICK_TIMING: WithTimingConfig = { duration: 1000, easing: Easing.linear };

interface RestRingProps {
  seconds: number;
  progress: number;
  caption: string;
}

export function RestRing({ seconds, progress, caption }: RestRingProps): ReactNode {
  return (
    <ProgressRing
      size={184}
      progress={progress}
      timing={TICK_TIMING}
      accessibilityLabel={`Rest timer, ${formatDuration(seconds)} ${caption}`}
    >
      <Icon name="timer-outline" />
      <Text variant="display" isFigure>
        {formatDuration(seconds)}
      </Text>
      <Text
        variant="label"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
      >
        {caption}
      </Text>
    </ProgressRing>
  );
}

export function CountdownRing({ timer }: { timer: RestTimer }): ReactNode {
  const remainingSeconds = useRemainingSeconds(timer);
  // The ring animates toward its value at the next tick, so that it moves continuously.
  const progress = (remainingSeconds - 1) / timer.durationSeconds;
  return (
    <RestRing
      seconds={remainingSeconds}
      progress={progress}
      caption={`of ${formatDuration(timer.durationSeconds)}`}
    />
  );
}
