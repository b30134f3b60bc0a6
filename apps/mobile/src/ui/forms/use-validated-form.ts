import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { Schema } from 'yup';

/** Binds a field component to the form value at `name`, whose type is `Value`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
}

export interface SavableForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Resolves to whether the values were saved. */
  onSave: (values: Values) => Promise<boolean>;
}

export function useValidatedForm<Values extends FieldValues>(
  schema: Schema<Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  return useForm<Values>({ resolver: standardSchemaResolver(schema), defaultValues, mode: 'all' });
}

/** Returns a submit handler that ignores further calls while a save is running. */
export function useSubmitHandler<Values extends FieldValues>(
  { form, onSave }: SavableForm<Values>,
  onSaved?: () => void,
): () => void {
  const isSubmittingRef = useRef(false);

  async function saveValues(values: Values): Promise<void> {
    if (await onSave(values)) onSaved?.();
  }

  return () => {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    void form
      .handleSubmit(saveValues)()
      .finally(() => {
        isSubmittingRef.current = false;
      });
  };
}
