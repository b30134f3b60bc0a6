import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button, IconButton } from '../controls';
import { ScrollContent } from '../lists';
import { Sheet, useRequestConfirmation, type ConfirmRequest } from '../overlays';
import { Screen } from '../screen';
import type { AccentName } from '../theme';
import { useSubmitHandler, type SavableForm } from './use-validated-form';

const DISCARD_REQUEST: ConfirmRequest = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** Asks before the screen is left while `hasUnsavedEdits`. */
export function useDiscardGuard(hasUnsavedEdits: boolean): void {
  const navigation = useNavigation();
  const requestConfirmation = useRequestConfirmation();
  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    void requestConfirmation(DISCARD_REQUEST).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}

interface FormContainerProps<Values extends FieldValues>
  extends SavableForm<Values>, PropsWithChildren {
  title: string;
  saveLabel?: string;
}

interface FormScreenProps<Values extends FieldValues> extends FormContainerProps<Values> {
  accent?: AccentName;
  /** Resolves to whether the record was deleted. */
  onDelete?: () => Promise<boolean>;
}

/** A form that closes after a successful save or deletion. */
export function FormScreen<Values extends FieldValues>({
  title,
  accent,
  form,
  onSave,
  onDelete,
  saveLabel = 'Save',
  children,
}: FormScreenProps<Values>): ReactNode {
  const navigation = useNavigation();
  const { isDirty, isValid } = useFormState({ control: form.control });
  const [isClosing, setIsClosing] = useState(false);
  const submitForm = useSubmitHandler({ form, onSave }, () => setIsClosing(true));

  // The guard must render as inactive before the screen can close without asking.
  useDiscardGuard(isDirty && !isClosing);
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return (
    <Screen
      title={title}
      accent={accent}
      backButton="close"
      actions={
        onDelete && (
          <IconButton
            icon="trash-can-outline"
            color="error"
            accessibilityLabel="Delete"
            disabled={isClosing}
            onPress={() => void onDelete().then(setIsClosing)}
          />
        )
      }
      footer={
        <Button
          variant="filled"
          size="large"
          label={saveLabel}
          disabled={!isValid || isClosing}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

/** A form of one or two fields, in a sheet. */
export function FormSheet<Values extends FieldValues>({
  title,
  form,
  onSave,
  onClose,
  saveLabel = 'Save',
  children,
}: FormContainerProps<Values> & { onClose: () => void }): ReactNode {
  const requestConfirmation = useRequestConfirmation();
  const { isDirty, isValid } = useFormState({ control: form.control });
  const submitForm = useSubmitHandler({ form, onSave }, onClose);

  async function requestClose(): Promise<void> {
    if (!isDirty || (await requestConfirmation(DISCARD_REQUEST))) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        <Button
          variant="filled"
          size="large"
          label={saveLabel}
          disabled={!isValid}
          onPress={submitForm}
        />
      }
    >
      {children}
    </Sheet>
  );
}
