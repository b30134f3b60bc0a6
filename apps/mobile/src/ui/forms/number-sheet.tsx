import { formatNumberInput, parseNumber } from '@all-one/domain/numbers';
import { createNumberInputSchema, type NumberInputRules } from '@all-one/domain/validation';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { Text } from '../display';
import { FormSheet } from './form-containers';
import { TextField } from './text-field';
import { useValidatedForm } from './use-validated-form';

interface NumberSheetProps {
  title: string;
  hint?: string;
  initialValue: number | undefined;
  rules: NumberInputRules;
  onSave: (value: number) => Promise<boolean>;
  /** Makes the value optional: saving an empty field calls this. */
  onClear?: () => Promise<boolean>;
  onClose: () => void;
}

/** Edits one number. */
export function NumberSheet({
  title,
  hint,
  initialValue,
  rules,
  onSave,
  onClear,
  onClose,
}: NumberSheetProps): ReactNode {
  const schema = object({
    text: createNumberInputSchema({ ...rules, isOptional: onClear !== undefined }),
  });
  const form = useValidatedForm(schema, { text: formatNumberInput(initialValue, rules.locale) });

  async function saveText({ text }: { text: string }): Promise<boolean> {
    const value = parseNumber(text, rules.locale);
    if (value === null) return onClear !== undefined && onClear();
    // Saving an unedited value could alter it, by a unit conversion there and back.
    return value === initialValue || onSave(value);
  }

  return (
    <FormSheet title={title} form={form} onSave={saveText} onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        label={title}
        isLabelHidden
        suffix={rules.unitLabel}
        inputMode={rules.fractionDigitCount ? 'decimal' : 'numeric'}
        autoFocus
        selectTextOnFocus
      />
      {hint !== undefined && (
        <Text variant="label" weight="regular" color="textSecondary">
          {hint}
        </Text>
      )}
    </FormSheet>
  );
}
