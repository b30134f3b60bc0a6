import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Figure, Row, Text } from '../../ui';

/** A card's main amount under its label, with `children` beside it. */
export function HeadlineAmount({
  label,
  value,
  children,
}: PropsWithChildren<{ label: string; value: string }>): ReactNode {
  return (
    <Row wraps gap="sm" align="flex-end" justify="space-between">
      <Column accessible aria-label={`${label} ${value}`} style={{ maxWidth: '100%' }}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Figure value={value} />
      </Column>
      {children}
    </Row>
  );
}
