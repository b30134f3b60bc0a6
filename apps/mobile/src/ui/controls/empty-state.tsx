import type { ReactNode } from 'react';
import { Column, IconBadge, Text } from '../display';
import { radius, spacing, usePalette, type IconName } from '../theme';
import { Button } from './button';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Names the next action. */
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const palette = usePalette();
  return (
    <Column
      align="center"
      gap="md"
      style={{ backgroundColor: palette.surface, borderRadius: radius.md, padding: spacing.xl }}
    >
      <IconBadge name={icon} size={56} />
      <Column gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text variant="label" weight="regular" color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button variant="filled" {...action} />}
    </Column>
  );
}
