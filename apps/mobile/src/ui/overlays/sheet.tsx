import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls';
import { Row, Text } from '../display';
import { MAX_CONSTRAINED_FONT_SCALE, spacing, usePalette } from '../theme';
import { ModalPortal } from './modal-host';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** For content that scrolls itself, such as a list. The sheet then has a fixed height. */
  hasOwnScrolling?: boolean;
}

/** A modal bottom sheet that stays above the keyboard. It is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  hasOwnScrolling,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <ModalPortal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onClose}
            overlayAccessibilityLabel="Dismiss"
            style={styles.modal}
            contentContainerStyle={[
              styles.sheet,
              hasOwnScrolling && styles.tallSheet,
              { backgroundColor: palette.surface, paddingBottom: insets.bottom },
            ]}
          >
            <Row justify="space-between" style={styles.header}>
              <Text
                variant="heading"
                role="heading"
                maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
              >
                {title}
              </Text>
              <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
            </Row>
            {hasOwnScrolling ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer !== undefined && <View style={styles.content}>{footer}</View>}
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: { maxHeight: '94%', borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  tallSheet: { height: '85%' },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
