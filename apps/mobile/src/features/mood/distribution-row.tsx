import { MOODS, type MoodDistribution } from '@all-one/domain/mood';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, radius, Row, Text, useFormatter, usePalette } from '../../ui';
import { describeDistribution } from './mood-labels';

interface DistributionRowProps {
  label: string;
  distribution: MoodDistribution;
}

/** A bar divided by mood, best first. `children` is a control at its end. */
export function DistributionRow({
  label,
  distribution,
  children,
}: PropsWithChildren<DistributionRowProps>): ReactNode {
  const palette = usePalette();
  const formatter = useFormatter();
  const { countByMood, entryCount, positiveCount } = distribution;

  return (
    <Row>
      <Column
        fills
        gap="xs"
        accessible
        aria-label={`${label}: ${describeDistribution(distribution, formatter)}`}
      >
        <Row justify="space-between" gap="sm">
          <Text variant="label">
            {label}{' '}
            <Text variant="caption" color="textSecondary">
              {formatter.formatCount(entryCount, 'entry', 'entries')}
            </Text>
          </Text>
          <Text variant="label" weight="semibold" isFigure style={styles.percent}>
            {entryCount === 0 ? '—' : formatter.formatPercent((positiveCount * 100) / entryCount)}
          </Text>
        </Row>
        <View style={[styles.bar, { backgroundColor: palette.background }]}>
          {MOODS.map((mood) => (
            <View
              key={mood}
              style={{ flexGrow: countByMood[mood], backgroundColor: palette[mood] }}
            />
          ))}
        </View>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  percent: { flexShrink: 0 },
  bar: { flexDirection: 'row-reverse', height: 10, borderRadius: radius.full, overflow: 'hidden' },
});
