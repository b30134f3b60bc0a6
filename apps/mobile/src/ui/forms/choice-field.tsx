import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip, type Option } from '../controls';
import { Row } from '../display';
import type { IconName } from '../theme';
import { FieldFrame } from './field-frame';
import type { FieldProps } from './use-validated-form';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values, string | number> {
  options: readonly (Option<string | number> & { icon?: IconName })[];
  /** Called after the form value has changed. */
  onSelect?: () => void;
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  onSelect,
}: ChoiceFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function selectValue(value: string | number): void {
    field.onChange(value);
    onSelect?.();
  }

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <Row wraps gap="sm" role="radiogroup" aria-label={label}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            isSelected={value === field.value}
            onPress={() => selectValue(value)}
            {...chipProps}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
