import type { TrackerName } from '@all-one/domain/trackers';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Figure, Icon, Row, Text } from '../display';
import {
  AccentProvider,
  radius,
  spacing,
  TRACKER_STYLES,
  usePalette,
  type ColorName,
} from '../theme';
import { Button, type ButtonProps } from './button';
import { Touchable } from './touchable';

const MIN_TILE_WIDTH = 136;

export interface TileSummary {
  value: string;
  suffix?: string;
  caption: string;
  captionColor?: ColorName;
}

interface TileProps {
  tracker: TrackerName;
  onPress: () => void;
  /** Undefined while the records load. */
  summary?: TileSummary;
  /** A progress bar or a small chart. */
  chart?: ReactNode;
  action?: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
  /** Controls that replace `chart` and `action`, and make the tile span the grid. */
  wideControls?: ReactNode;
}

/** One tracker's cell in the grid on Home. */
export function Tile({
  tracker,
  onPress,
  summary,
  chart,
  action,
  wideControls,
}: TileProps): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { title, icon } = TRACKER_STYLES[tracker];
  const figureText = [summary?.value, summary?.suffix].filter(Boolean).join(' ');
  const minWidth = wideControls ? '100%' : MIN_TILE_WIDTH * Math.min(fontScale, 2);

  return (
    <AccentProvider accent={tracker}>
      <View style={[styles.tile, { backgroundColor: palette.surface, minWidth }]}>
        <Touchable
          accessibilityLabel={summary ? `${title}: ${figureText}, ${summary.caption}` : title}
          onPress={onPress}
          style={styles.summary}
        >
          <Row gap="sm" style={styles.titleRow}>
            <Icon name={icon} size={18} />
            <Text variant="label" weight="semibold" color="accent">
              {title}
            </Text>
          </Row>
          {summary && <Figure variant="title" value={summary.value} suffix={summary.suffix} />}
          <Text
            variant="caption"
            color={summary?.captionColor ?? 'textSecondary'}
            numberOfLines={2}
          >
            {summary?.caption}
          </Text>
        </Touchable>
        {/* Outside the Touchable, because a screen reader cannot reach a control inside another. */}
        <Row gap="sm" style={styles.footer}>
          {wideControls ?? (
            <Pressable
              accessible={false}
              aria-hidden
              tabIndex={-1}
              onPress={() => onPress()}
              style={styles.chart}
            >
              {chart}
            </Pressable>
          )}
          {action && <Button size="small" {...action} />}
        </Row>
      </View>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', borderRadius: radius.md },
  summary: { flexGrow: 1, minHeight: 84, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  titleRow: { marginBottom: spacing.xs },
  footer: {
    minHeight: 54,
    paddingHorizontal: spacing.md,
    paddingTop: 6,
    paddingBottom: spacing.md,
  },
  chart: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
