import type { ReactNode } from 'react';
import { radius, spacing, usePalette, type IconName } from '../theme';
import { Icon } from './icon';
import { Row } from './stacks';
import { Text } from './text';

export function Tag({ label, icon }: { label: string; icon?: IconName }): ReactNode {
  const palette = usePalette();
  return (
    <Row
      gap="xs"
      style={{
        backgroundColor: palette.accentTint,
        borderRadius: radius.sm,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        maxWidth: '100%',
      }}
    >
      {icon && <Icon name={icon} size={14} />}
      <Text variant="caption" weight="semibold" color="accent">
        {label}
      </Text>
    </Row>
  );
}
