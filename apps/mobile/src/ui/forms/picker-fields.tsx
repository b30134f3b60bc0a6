import type { LocalDate, LocalTime } from '@all-one/domain/dates';
import type { CurrencyCode } from '@all-one/domain/money';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { IconButton } from '../controls';
import { useFormatter } from '../format';
import { CurrencySheet } from './currency-sheet';
import { DatePicker, TimePicker, type DateLimits } from './date-time-pickers';
import { PickerRow } from './picker-row';
import type { FieldProps } from './use-validated-form';

interface DateFieldProps<Values extends FieldValues>
  extends FieldProps<Values, LocalDate>, DateLimits {
  /** An optional date can be cleared, to the empty string. */
  isOptional?: boolean;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  isOptional,
  ...limits
}: DateFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { formatRelativeDate, today } = useFormatter();
  const date: LocalDate = field.value;
  return (
    <PickerRow
      icon="calendar-outline"
      title={label}
      value={date ? formatRelativeDate(date) : 'Not set'}
      errorMessage={fieldState.error?.message}
      control={
        isOptional && date ? (
          <IconButton
            icon="close"
            color="textSecondary"
            accessibilityLabel={`Clear ${label}`}
            onPress={() => field.onChange('')}
          />
        ) : undefined
      }
      renderPicker={(closePicker) => (
        <DatePicker
          label={label}
          value={date || today}
          onChange={field.onChange}
          onClose={closePicker}
          {...limits}
        />
      )}
    />
  );
}

export function TimeField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values, LocalTime>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { formatTime } = useFormatter();
  return (
    <PickerRow
      icon="clock-outline"
      title={label}
      value={formatTime(field.value)}
      errorMessage={fieldState.error?.message}
      renderPicker={(closePicker) => (
        <TimePicker
          label={label}
          value={field.value}
          onChange={field.onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}

interface CurrencyFieldProps<Values extends FieldValues> extends FieldProps<Values, CurrencyCode> {
  /** Called after the form value has changed. */
  onSelect?: () => void;
}

export function CurrencyField<Values extends FieldValues>({
  control,
  name,
  label,
  onSelect,
}: CurrencyFieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });

  function selectCurrency(currency: CurrencyCode): void {
    field.onChange(currency);
    onSelect?.();
  }

  return (
    <PickerRow
      icon="cash-multiple"
      title={label}
      value={field.value}
      renderPicker={(closePicker) => (
        <CurrencySheet value={field.value} onChange={selectCurrency} onClose={closePicker} />
      )}
    />
  );
}
