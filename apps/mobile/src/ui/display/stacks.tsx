import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fills?: boolean;
}

export function Column({ gap, align, justify, fills, style, ...props }: StackProps): ReactNode {
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        fills && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }): ReactNode {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
