import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '../services';
import { MAX_CONSTRAINED_FONT_SCALE, MIN_TOUCH_SIZE, radius, Text } from '../ui';

export function SnackbarHost(): ReactNode {
  const { snackbar } = useServices();
  const message = useStore(snackbar.currentMessage);
  if (!message) return null;

  const { text, action } = message;
  return (
    <Snackbar
      visible
      // The service times the message, because it outlives the screen that this host is on.
      duration={Infinity}
      onDismiss={() => snackbar.dismissMessage(message)}
      action={
        action && {
          label: action.label,
          accessibilityLabel: action.label,
          onPress: () => action.onPress(),
          contentStyle: styles.action,
        }
      }
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <Text variant="label" color="background" maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
        {text}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0 },
  snackbar: { borderRadius: radius.sm },
  action: { minHeight: MIN_TOUCH_SIZE },
});
