import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Icon, Row, Text } from '../display';
import { radius, spacing, usePalette, type IconName } from '../theme';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

/** A banner that explains a permission or a limitation. `children` are its buttons. */
export function Notice({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  const palette = usePalette();
  return (
    <Row
      align="flex-start"
      gap="md"
      style={{ backgroundColor: palette.accentTint, borderRadius: radius.md, padding: spacing.lg }}
    >
      <Icon name={icon} />
      <Column fills gap="xs">
        <Text weight="semibold" role="heading">
          {title}
        </Text>
        <Text variant="label" weight="regular">
          {message}
        </Text>
        {children !== undefined && (
          <Row wraps gap="sm" style={{ marginTop: spacing.sm }}>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}
