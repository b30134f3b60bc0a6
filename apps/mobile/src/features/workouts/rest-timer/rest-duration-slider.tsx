import { REST_SECONDS } from '@all-one/domain/workouts';
import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useLocalSetting, useServices, useSession } from '../../../services';
import { Column, MIN_TOUCH_SIZE, Row, Text, useFormatter, usePalette } from '../../../ui';
import { REST_DURATION_SECONDS } from './use-rest-timer';

const { min, max, step } = REST_SECONDS;
const TICK_VALUES = Array.from(
  { length: (max - min) / step + 1 },
  (_, index) => min + index * step,
);
const TICK_LABEL_WIDTH = 28;

export function RestDurationSlider(): ReactNode {
  const palette = usePalette();
  const { formatCount, formatNumber } = useFormatter();
  const { reportError } = useServices();
  const { localSettings } = useSession();
  const durationSeconds = useLocalSetting(REST_DURATION_SECONDS);

  return (
    <Column>
      <Row wraps justify="space-between">
        <Text variant="label" weight="semibold">
          Rest length
        </Text>
        <Text variant="label" weight="semibold" color="accent">
          {formatCount(durationSeconds, 'second')}
        </Text>
      </Row>
      <Slider
        accessibilityLabel="Rest length in seconds"
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        value={durationSeconds}
        onValueChange={(seconds) =>
          localSettings.setValue(REST_DURATION_SECONDS, seconds).catch(reportError)
        }
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.accentMuted}
        thumbTintColor={palette.accent}
        style={{ height: MIN_TOUCH_SIZE }}
      />
      <Row aria-hidden justify="space-between">
        {TICK_VALUES.map((seconds) => (
          <Text
            key={seconds}
            variant="caption"
            align="center"
            color="textSecondary"
            weight={seconds === durationSeconds ? 'bold' : 'regular'}
            style={{ minWidth: TICK_LABEL_WIDTH }}
          >
            {formatNumber(seconds)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
