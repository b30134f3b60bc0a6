import type { PropsWithChildren, ReactNode } from 'react';
import { radius, spacing, usePalette } from '../theme';
import { Column, Row } from './stacks';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  trailingText?: string;
}

export function SectionHeader({ title, trailingText }: SectionHeaderProps): ReactNode {
  return (
    <Row
      justify="space-between"
      wraps
      style={{ columnGap: spacing.sm, paddingHorizontal: spacing.xs, paddingTop: spacing.sm }}
    >
      <Text variant="label" weight="semibold" role="heading">
        {title}
      </Text>
      {trailingText !== undefined && (
        <Text variant="label" color="textSecondary">
          {trailingText}
        </Text>
      )}
    </Row>
  );
}

export function Card({
  title,
  trailingText,
  children,
}: PropsWithChildren<Partial<SectionHeaderProps>>): ReactNode {
  const palette = usePalette();
  return (
    <Column
      gap="md"
      style={{ backgroundColor: palette.surface, borderRadius: radius.md, padding: spacing.lg }}
    >
      {title !== undefined && (
        <Row justify="space-between" wraps style={{ columnGap: spacing.sm }}>
          <Text variant="label" weight="semibold" role="heading">
            {title}
          </Text>
          {trailingText !== undefined && (
            <Text variant="caption" color="textSecondary">
              {trailingText}
            </Text>
          )}
        </Row>
      )}
      {children}
    </Column>
  );
}
