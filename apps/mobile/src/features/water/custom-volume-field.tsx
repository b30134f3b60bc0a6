import { parseValidNumber } from '@all-one/domain/numbers';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { object } from 'yup';
import { useDisplayUnit } from '../../services';
import { Button, TextField, useFormatter, useSubmitHandler, useValidatedForm } from '../../ui';
import { useVolumeInputSchema } from './volume-input';

export function CustomVolumeField({
  onLog,
}: {
  onLog: (volume: number) => Promise<boolean>;
}): ReactNode {
  const { locale } = useFormatter();
  const unit = useDisplayUnit('volume');
  const form = useValidatedForm(object({ volume: useVolumeInputSchema() }), { volume: '' });
  const { isValid, isDirty, errors } = form.formState;
  const submitForm = useSubmitHandler(
    { form, onSave: ({ volume }) => onLog(parseValidNumber(volume, locale)) },
    () => {
      form.reset();
      Keyboard.dismiss();
    },
  );

  return (
    <TextField
      control={form.control}
      name="volume"
      label="Custom amount"
      isLabelHidden
      placeholder={`Custom amount (${unit.label})`}
      inputMode="decimal"
      // This field may be left empty, so only typed text shows an error.
      errorMessage={isDirty ? errors.volume?.message : undefined}
      onSubmitEditing={submitForm}
      action={<Button variant="text" label="Save" disabled={!isValid} onPress={submitForm} />}
    />
  );
}
