import { fromDayNumber } from '@all-one/domain/dates';
import type { HabitDay, HabitHistory, HabitTarget } from '@all-one/domain/habits';
import { formatNumberInput, parseValidNumber } from '@all-one/domain/numbers';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { useCommitWrites } from '../../services';
import {
  ActionSheet,
  Button,
  FormSheet,
  Row,
  Text,
  TextField,
  useFormatter,
  useValidatedForm,
  type SheetAction,
} from '../../ui';
import { createAmountInputSchema } from './habit-form-values';
import { formatTarget } from './habit-text';
import { buildHabitCheckWrite, buildHabitUncheckWrite, type CheckFields } from './habit-writes';

export interface HabitDaySelection {
  habit: HabitHistory['habit'];
  day: HabitDay;
}

interface AmountSheetProps {
  title: string;
  target: HabitTarget;
  initialAmount: number;
  actions: readonly SheetAction[];
  onSave: (amount: number) => Promise<boolean>;
  onClose: () => void;
}

function AmountSheet({
  title,
  target,
  initialAmount,
  actions,
  onSave,
  onClose,
}: AmountSheetProps): ReactNode {
  const formatter = useFormatter();
  const { locale } = formatter;
  const form = useValidatedForm(object({ amount: createAmountInputSchema(locale) }), {
    amount: formatNumberInput(initialAmount, locale),
  });

  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <FormSheet
      title={title}
      form={form}
      onSave={({ amount }) => onSave(parseValidNumber(amount, locale))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="amount"
        label="Amount"
        variant="title"
        suffix={target.unit}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
      />
      <Text variant="label" weight="regular" color="textSecondary">
        {formatTarget(target, formatter)} completes the day.
      </Text>
      <Row wraps gap="sm">
        {actions.map((action) => (
          <Button
            key={action.label}
            fills
            icon={action.icon}
            label={action.label}
            onPress={() => runAction(action)}
          />
        ))}
      </Row>
    </FormSheet>
  );
}

/** Edits one day of a habit: done or an amount, skipped, or cleared. */
export function HabitDaySheet({
  habit,
  day: { dayNumber, check, rules },
  onClose,
}: HabitDaySelection & { onClose: () => void }): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const commitWrites = useCommitWrites();
  const date = fromDayNumber(dayNumber);
  const title = `${habit.name} · ${formatRelativeDate(date)}`;
  const saveCheck = (fields: CheckFields): Promise<boolean> =>
    commitWrites([buildHabitCheckWrite(habit.id, date, fields)], {
      undoMessage: fields.isSkipped ? `Skipped ${title}` : undefined,
    });
  const clearCheck = (): Promise<boolean> =>
    commitWrites([buildHabitUncheckWrite(habit.id, date)], { undoMessage: `Cleared ${title}` });

  const actions: SheetAction[] = [];
  if (!rules.target && (!check || check.isSkipped))
    actions.push({ label: 'Mark done', icon: 'check-bold', onPress: () => saveCheck({}) });
  if (!check?.isSkipped)
    actions.push({
      label: 'Skip this day',
      icon: 'debug-step-over',
      onPress: () => saveCheck({ isSkipped: true }),
    });
  if (check) actions.push({ label: 'Clear', icon: 'eraser', onPress: clearCheck });

  if (!rules.target) return <ActionSheet title={title} actions={actions} onClose={onClose} />;
  return (
    <AmountSheet
      title={title}
      target={rules.target}
      initialAmount={check?.amount ?? rules.target.amount}
      actions={actions}
      onSave={(amount) => saveCheck({ amount })}
      onClose={onClose}
    />
  );
}
