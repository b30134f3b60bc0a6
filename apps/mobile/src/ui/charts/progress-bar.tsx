import { clampNumber } from '@all-one/domain/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Row } from '../display';
import { applyOpacity, radius, usePalette, type ColorName } from '../theme';

const DEFAULT_HEIGHT = 8;
const MAX_SEGMENT_COUNT = 12;

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** From 0 to 1: where to draw a tick, such as today or a required percent. */
  markerPosition?: number;
  color?: ColorName;
  height?: number;
}

function toPercentDimension(fraction: number): DimensionValue {
  return `${clampNumber(fraction, 0, 1) * 100}%`;
}

/** Hidden from screen readers, so the text beside it must state the figure. */
export function ProgressBar({
  progress,
  markerPosition,
  color = 'accent',
  height = DEFAULT_HEIGHT,
}: ProgressBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[styles.bar, { height, backgroundColor: applyOpacity(palette[color], 0.16) }]}
    >
      <View
        style={[
          styles.bar,
          { height, width: toPercentDimension(progress), backgroundColor: palette[color] },
        ]}
      />
      {markerPosition !== undefined && (
        <View
          style={[
            styles.marker,
            {
              left: toPercentDimension(markerPosition),
              backgroundColor: palette.text,
              borderColor: palette.surface,
            },
          ]}
        />
      )}
    </View>
  );
}

/** One segment per item, or a continuous bar when there are too many items or none. */
export function SegmentedProgressBar({
  doneCount,
  totalCount,
}: {
  doneCount: number;
  totalCount: number;
}): ReactNode {
  const palette = usePalette();
  if (totalCount === 0) return <ProgressBar progress={0} />;
  if (totalCount > MAX_SEGMENT_COUNT) return <ProgressBar progress={doneCount / totalCount} />;
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < doneCount ? palette.accent : palette.accentTrack },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.full },
  segment: { flex: 1, height: DEFAULT_HEIGHT, borderRadius: radius.full },
  marker: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 6,
    marginLeft: -3,
    borderLeftWidth: 2,
    borderRightWidth: 2,
  },
});
