import type { PropsWithChildren, ReactNode } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';

/** Room for a floating button, or for a footer and a field's error above the keyboard. */
const BOTTOM_CLEARANCE = 120;

export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + BOTTOM_CLEARANCE };
}

/** Keeps the focused field above the keyboard, and lets a tap reach a button while it is open. */
export function KeyboardScrollView(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={BOTTOM_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/** The scrolling body of a screen that has no long list. */
export function ScrollContent({ children }: PropsWithChildren): ReactNode {
  const contentPadding = useContentPadding();
  return (
    <KeyboardScrollView contentContainerStyle={[contentPadding, { gap: spacing.sm }]}>
      {children}
    </KeyboardScrollView>
  );
}
