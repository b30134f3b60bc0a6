import { useEffect, useEffectEvent, useRef } from 'react';
import {
  useWatch,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

/** Calls `onChange` after the form value at `name` changes, to update a field that depends on it. */
export function useFieldChangeEffect<Values extends FieldValues, Name extends FieldPath<Values>>(
  control: Control<Values>,
  name: Name,
  onChange: (
    value: FieldPathValue<Values, Name>,
    previousValue: FieldPathValue<Values, Name>,
  ) => void,
): void {
  const value = useWatch({ control, name });
  const previousValueRef = useRef(value);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    if (value !== previousValueRef.current) handleChange(value, previousValueRef.current);
    previousValueRef.current = value;
  }, [value]);
}
