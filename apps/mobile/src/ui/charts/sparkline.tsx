import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../display';
import { usePalette } from '../theme';

const MAX_BAR_HEIGHT = 28;
const MIN_BAR_HEIGHT = 6;

/** Small unlabelled bars for a tile. The last value is highlighted. */
export function Sparkline({ values }: { values: readonly number[] }): ReactNode {
  const palette = usePalette();
  const maxValue = Math.max(1, ...values);

  function getBarColor(value: number, index: number): string {
    if (value === 0) return palette.accentTrack;
    return index === values.length - 1 ? palette.accent : palette.accentMuted;
  }

  return (
    <Row aria-hidden gap="xs" align="flex-end" style={{ height: MAX_BAR_HEIGHT }}>
      {values.map((value, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            borderRadius: 4,
            height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT),
            backgroundColor: getBarColor(value, index),
          }}
        />
      ))}
    </Row>
  );
}
