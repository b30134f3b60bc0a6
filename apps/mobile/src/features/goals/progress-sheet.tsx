import { getGoalValueError, parseGoalValue } from '@all-one/domain/goals';
import { createInputSchema, localDateSchema } from '@all-one/domain/validation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { number, object } from 'yup';
import {
  ChoiceField,
  DateField,
  FormSheet,
  spacing,
  useFormatter,
  useValidatedForm,
} from '../../ui';
import { formatGoalValue } from './goal-labels';
import { GoalValueField } from './goal-value-field';
import { useGoalActions, type StoredGoal } from './use-goal-actions';

const SIGN_OPTIONS = [
  { value: 1, label: 'Add' },
  { value: -1, label: 'Subtract' },
];

/** Adds or subtracts any amount, on any past date. */
export function ProgressSheet({
  goal,
  onClose,
}: {
  goal: StoredGoal;
  onClose: () => void;
}): ReactNode {
  const formatter = useFormatter();
  const { addProgress } = useGoalActions();
  const format = { currency: goal.currency, locale: formatter.locale };

  function getAmountError(text: string, { sign }: { sign: number }): string | undefined {
    const error = getGoalValueError(text, format);
    if (error || sign > 0 || parseGoalValue(text, format) <= goal.currentValue) return error;
    return `You can subtract at most ${formatGoalValue(goal, goal.currentValue, formatter)}`;
  }

  const schema = object({
    sign: number().required(),
    amountText: createInputSchema(getAmountError),
    date: localDateSchema.required(),
  });
  const form = useValidatedForm(schema, { sign: 1, amountText: '', date: formatter.today });
  const { control } = form;

  return (
    <FormSheet
      title={goal.title}
      form={form}
      onSave={({ sign, amountText, date }) =>
        addProgress(goal, sign * parseGoalValue(amountText, format), date)
      }
      onClose={onClose}
    >
      <ChoiceField control={control} name="sign" label="Progress" options={SIGN_OPTIONS} />
      <GoalValueField
        control={control}
        name="amountText"
        label="Amount"
        currency={goal.currency}
        autoFocus
      />
      <View style={{ marginHorizontal: -spacing.lg }}>
        <DateField control={control} name="date" label="Date" maxDate={formatter.today} />
      </View>
    </FormSheet>
  );
}
