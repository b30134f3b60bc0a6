import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { spacing } from '../theme';
import { Column, Row } from './stacks';
import { Text } from './text';

const MIN_TITLE_WIDTH = 104;

/** A title and caption with `children` beside them, or below them when they do not fit. It fills a `Row`. */
export function TitleRow({
  title,
  caption,
  children,
}: PropsWithChildren<{ title: string; caption: string }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row fills wraps style={{ columnGap: spacing.sm }}>
      <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH * fontScale }}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
