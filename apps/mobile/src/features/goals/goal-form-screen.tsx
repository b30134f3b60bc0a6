import { addDays } from '@all-one/domain/dates';
import {
  createGoalFormSchema,
  formatGoalValueInput,
  getFormCurrency,
  getGoalRange,
  GOAL_CATEGORIES,
  GOAL_UNITS,
  parseGoalForm,
  type GoalFormValues,
} from '@all-one/domain/goals';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { RouteProps } from '../../navigation/stack';
import { useProfile } from '../../services';
import {
  buildOptions,
  Card,
  ChoiceField,
  CurrencyField,
  DateField,
  FormScreen,
  RowGroup,
  TextField,
  useFormatter,
  useValidatedForm,
} from '../../ui';
import { CATEGORY_ICONS, CATEGORY_LABELS } from './goal-labels';
import { GoalSourceFields } from './goal-source-fields';
import { GoalValueField } from './goal-value-field';
import { useGoalActions } from './use-goal-actions';

const DEFAULT_DURATION_DAYS = 30;
const CATEGORY_OPTIONS = GOAL_CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
  icon: CATEGORY_ICONS[value],
}));
const UNIT_OPTIONS = buildOptions(GOAL_UNITS, { count: 'Count', money: 'Money' });

export function GoalFormScreen({ route }: RouteProps<'GoalForm'>): ReactNode {
  const { goal, category = 'learning' } = route.params;
  const { locale, today } = useFormatter();
  const { createGoal, updateGoal, deleteGoal } = useGoalActions();
  const profile = useProfile();
  const form = useValidatedForm(createGoalFormSchema(locale), {
    title: goal?.title ?? '',
    category: goal?.category ?? category,
    unit: goal?.unit ?? (category === 'finance' ? 'money' : 'count'),
    currency: goal?.currency ?? profile.currency,
    targetText: goal
      ? formatGoalValueInput(goal.targetValue, { currency: goal.currency, locale })
      : '',
    startText: goal
      ? formatGoalValueInput(goal.startValue, { currency: goal.currency, locale })
      : '',
    source: goal?.source ?? 'manual',
    habitId: goal?.habitId ?? '',
    startDate: goal ? getGoalRange(goal).startDate : today,
    deadline: goal?.deadline ?? addDays(today, DEFAULT_DURATION_DAYS),
  });
  const { control } = form;
  const currency = useWatch({ control, compute: getFormCurrency });

  function saveGoal(values: GoalFormValues): Promise<boolean> {
    const fields = parseGoalForm(values, locale);
    return goal
      ? updateGoal(goal, fields)
      : createGoal({ ...fields, currentValue: fields.startValue });
  }

  return (
    <FormScreen
      title={goal ? 'Edit goal' : 'New goal'}
      accent="goals"
      form={form}
      onSave={saveGoal}
      onDelete={goal && (() => deleteGoal(goal))}
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="Read 12 books"
          autoFocus={!goal}
        />
        <ChoiceField
          control={control}
          name="category"
          label="Category"
          options={CATEGORY_OPTIONS}
        />
      </Card>
      <Card>
        {!goal && <ChoiceField control={control} name="unit" label="Unit" options={UNIT_OPTIONS} />}
        <GoalValueField control={control} name="targetText" label="Target" currency={currency} />
        {!goal && (
          <GoalValueField
            control={control}
            name="startText"
            label="Start value"
            placeholder="0"
            currency={currency}
          />
        )}
      </Card>
      {!currency && <GoalSourceFields control={control} isEditing={goal !== undefined} />}
      <RowGroup>
        <DateField
          control={control}
          name="deadline"
          label="Deadline"
          minDate={goal ? undefined : today}
        />
        {!goal && currency && <CurrencyField control={control} name="currency" label="Currency" />}
      </RowGroup>
    </FormScreen>
  );
}
