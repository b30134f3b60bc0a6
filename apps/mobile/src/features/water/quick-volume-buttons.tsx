import { QUICK_VOLUMES } from '@all-one/domain/water';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDisplayUnit, useProfile } from '../../services';
import { Icon, radius, Row, spacing, Text, Touchable, useFormatter, usePalette } from '../../ui';

export function QuickVolumeButtons({ onLog }: { onLog: (volume: number) => void }): ReactNode {
  const palette = usePalette();
  const { formatQuantity } = useFormatter();
  const { units } = useProfile();
  const unit = useDisplayUnit('volume');

  return (
    <Row wraps align="stretch" style={styles.row}>
      {QUICK_VOLUMES[units].map((volume, index) => (
        <Touchable
          key={volume}
          accessibilityLabel={`Add ${formatQuantity(volume, unit)}`}
          onPress={() => onLog(volume)}
          style={[styles.button, { backgroundColor: palette.accentTint }]}
        >
          <Icon name="cup" size={16 + index * 4} />
          <Text variant="label" weight="semibold" color="accent">
            {formatQuantity(volume, unit)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  button: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
});
