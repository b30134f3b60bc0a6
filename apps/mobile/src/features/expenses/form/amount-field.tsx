import { getCurrencySymbol, type CurrencyCode } from '@all-one/domain/money';
import { createInputSchema, currencySchema, getAmountInputError } from '@all-one/domain/validation';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { object, string, type ObjectSchema } from 'yup';
import { MAX_CONSTRAINED_FONT_SCALE, TextField, useFormatter, type FieldProps } from '../../../ui';

export interface AmountFormValues {
  amount: string;
  currency: CurrencyCode;
}

/** Validates `amount` against the decimals of the selected `currency`. */
export function createAmountFormSchema(locale: string): ObjectSchema<AmountFormValues> {
  return object({
    currency: currencySchema.required(),
    amount: string()
      .defined()
      .when('currency', ([currency]) =>
        createInputSchema((text) =>
          getAmountInputError(text, { currency: String(currency), locale }),
        ),
      ),
  });
}

export function AmountField<Values extends FieldValues>({
  currency,
  ...props
}: FieldProps<Values, string> & { currency: CurrencyCode; autoFocus: boolean }): ReactNode {
  const { locale, formatNumber } = useFormatter();
  return (
    <TextField
      variant="display"
      prefix={getCurrencySymbol(currency, locale)}
      placeholder={formatNumber(0)}
      inputMode="decimal"
      maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
      {...props}
    />
  );
}
