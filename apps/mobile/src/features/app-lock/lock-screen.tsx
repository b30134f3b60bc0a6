import { useEffect, useEffectEvent, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import { useIsForeground, useServices } from '../../services';
import { Button, Column, IconBadge, spacing, Text, usePalette } from '../../ui';

export function LockCover({ children }: PropsWithChildren): ReactNode {
  const { background } = usePalette();
  return (
    <Column
      align="center"
      justify="center"
      gap="xl"
      style={[StyleSheet.absoluteFill, { backgroundColor: background, padding: spacing.xxl }]}
    >
      <IconBadge name="lock" size={72} />
      {children}
    </Column>
  );
}

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { deviceLock, snackbar, reportError } = useServices();
  const isForeground = useIsForeground();
  const hasPromptedRef = useRef(false);

  async function requestUnlock(): Promise<void> {
    const result = await deviceLock.authenticateUser();
    if (result === 'failed') return;
    // Removing the passcode requires knowing it, and staying locked would make the unsynced entries inaccessible.
    if (result === 'no_screen_lock')
      snackbar.showMessage({
        text: 'The app lock won’t work until this phone has a passcode again.',
      });
    onUnlock();
  }

  // Prompts only once, because cancelling Android's passcode screen is itself a return to the foreground.
  const promptOnce = useEffectEvent(() => {
    if (hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    requestUnlock().catch(reportError);
  });
  useEffect(() => {
    if (isForeground) promptOnce();
  }, [isForeground]);

  // The keyboard and the back button would otherwise operate the covered screen.
  useEffect(() => {
    Keyboard.dismiss();
    // A link can open a form under the lock, and its first field takes the focus.
    const keyboardSubscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => {
      keyboardSubscription.remove();
      backSubscription.remove();
    };
  }, []);

  return (
    <LockCover>
      <Column gap="sm">
        <Text variant="title" role="heading" align="center">
          The app is locked
        </Text>
        <Text color="textSecondary" align="center">
          Use your fingerprint, face or passcode.
        </Text>
      </Column>
      <Button
        variant="filled"
        size="large"
        label="Unlock"
        onPress={() => requestUnlock().catch(reportError)}
      />
    </LockCover>
  );
}
