import { getCurrencySymbol, type CurrencyCode } from '@all-one/domain/money';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, useFormatter, type FieldProps, type TextInputProps } from '../../ui';

type GoalValueFieldProps<Values extends FieldValues> = FieldProps<Values, string> &
  TextInputProps & { currency: CurrencyCode | undefined };

/** A field for a count, or for money when `currency` is set. */
export function GoalValueField<Values extends FieldValues>({
  currency,
  ...props
}: GoalValueFieldProps<Values>): ReactNode {
  const { locale } = useFormatter();
  return (
    <TextField
      prefix={currency && getCurrencySymbol(currency, locale)}
      inputMode={currency ? 'decimal' : 'numeric'}
      {...props}
    />
  );
}
