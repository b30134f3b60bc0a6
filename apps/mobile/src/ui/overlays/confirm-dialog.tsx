import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';
import { Button } from '../controls';
import { Row, Text } from '../display';
import { AccentProvider, radius, spacing, usePalette } from '../theme';
import { ModalHost, ModalPortal } from './modal-host';

interface DialogProps {
  title: string;
  message: string;
  /** Omit it for a dialog that the user cannot dismiss. */
  onDismiss?: () => void;
}

export function Dialog({
  title,
  message,
  onDismiss,
  children,
}: PropsWithChildren<DialogProps>): ReactNode {
  const palette = usePalette();
  return (
    <ModalPortal>
      <Modal
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        contentContainerStyle={[styles.dialog, { backgroundColor: palette.surface }]}
      >
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          {children}
        </ScrollView>
      </Modal>
    </ModalPortal>
  );
}

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

type RequestConfirmation = (request: ConfirmRequest) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [request, setRequest] = useState<
    (ConfirmRequest & { resolve: (isConfirmed: boolean) => void }) | null
  >(null);

  const requestConfirmation = useCallback<RequestConfirmation>((nextRequest) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...nextRequest, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <ModalHost>
        {children}
        {request && (
          <Dialog
            title={request.title}
            message={request.message}
            onDismiss={() => closeDialog(false)}
          >
            <Row wraps justify="flex-end" gap="sm" style={styles.buttons}>
              <Button
                variant="text"
                label={request.cancelLabel ?? 'Cancel'}
                onPress={() => closeDialog(false)}
              />
              <AccentProvider accent="error">
                <Button
                  variant="filled"
                  label={request.confirmLabel}
                  onPress={() => closeDialog(true)}
                />
              </AccentProvider>
            </Row>
          </Dialog>
        )}
      </ModalHost>
    </ConfirmContext>
  );
}

/** Asks before a destructive action, and resolves to the answer. */
export function useRequestConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmContext);
  if (!requestConfirmation)
    throw new Error('useRequestConfirmation requires a ConfirmProvider ancestor');
  return requestConfirmation;
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: spacing.xl, maxHeight: '90%', borderRadius: radius.md },
  content: { gap: spacing.md, padding: spacing.xl },
  buttons: { marginTop: spacing.sm },
});
