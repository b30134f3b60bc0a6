import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useRef } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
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
  const form = useForm<Values>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
    mode: 'all',
  });

  // One field's rule can depend on another's value, such as an amount on its currency, but
  // react-hook-form updates only the error of the field that changed.
  useEffect(() => {
    const editedNames = new Set<FieldPath<Values>>();
    function revalidateEditedFields({ name }: { name?: string }): void {
      if (!name) return editedNames.clear();
      const otherNames = [...editedNames].filter((editedName) => editedName !== name);
      editedNames.add(name as FieldPath<Values>);
      if (otherNames.length > 0) void form.trigger(otherNames);
    }
    return form.subscribe({ formState: { values: true }, callback: revalidateEditedFields });
  }, [form]);

  return form;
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
