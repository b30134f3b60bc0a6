import { useIsFocused } from '@react-navigation/native';
import { memo, type PropsWithChildren, type ReactNode } from 'react';

const MemoizedChildren = memo(
  function MemoizedChildren({ children }: PropsWithChildren<{ isFocused: boolean }>): ReactNode {
    return children;
  },
  (_, nextProps) => !nextProps.isFocused,
);

/**
 * Skips new `children` while another screen covers this one. React Navigation's `freezeOnBlur`
 * does not apply to the screen directly below the focused one.
 */
export function UpdateWhileFocused({ children }: PropsWithChildren): ReactNode {
  return <MemoizedChildren isFocused={useIsFocused()}>{children}</MemoizedChildren>;
}
