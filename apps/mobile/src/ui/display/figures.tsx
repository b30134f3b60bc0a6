import type { PropsWithChildren, ReactNode } from 'react';
import { spacing, type ColorName } from '../theme';
import { calculateFigureFontSize } from './figure-font-size';
import { Column, Row } from './stacks';
import { Text } from './text';

interface FigureProps {
  value: string;
  suffix?: string;
  variant?: 'display' | 'title';
  color?: ColorName;
}

/** A headline value with a smaller suffix: "1,400 ml". */
export function Figure({ value, suffix, variant = 'display', color }: FigureProps): ReactNode {
  return (
    <Text
      variant={variant}
      color={color}
      isFigure
      style={{ fontSize: calculateFigureFontSize(value, variant) }}
    >
      {value}
      {suffix !== undefined && (
        <>
          {' '}
          <Text
            variant={variant === 'display' ? 'body' : 'label'}
            weight="medium"
            color="textSecondary"
            style={{ lineHeight: undefined }}
          >
            {suffix}
          </Text>
        </>
      )}
    </Text>
  );
}

interface StatProps {
  value: string;
  label: string;
  color?: ColorName;
  align?: 'flex-start' | 'flex-end';
}

/** A value above its caption, which a screen reader reads as one phrase. */
export function Stat({ value, label, color, align }: StatProps): ReactNode {
  return (
    <Column
      accessible
      aria-label={`${value} ${label}`}
      align={align}
      style={{ maxWidth: '100%', marginLeft: align === 'flex-end' ? 'auto' : 0 }}
    >
      <Text
        variant="heading"
        color={color}
        isFigure
        style={{ fontSize: calculateFigureFontSize(value, 'heading') }}
      >
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

export function StatRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Row
      wraps
      align="flex-start"
      justify="space-between"
      style={{ columnGap: spacing.lg, rowGap: spacing.sm }}
    >
      {children}
    </Row>
  );
}
