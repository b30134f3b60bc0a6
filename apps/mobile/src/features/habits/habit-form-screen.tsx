import { listWeekdays, type Weekday } from '@all-one/domain/dates';
import { SCHEDULE_KINDS } from '@all-one/domain/habits';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { RouteProps } from '../../navigation/stack';
import {
  buildOptions,
  Card,
  Chip,
  ChoiceField,
  FieldFrame,
  FormScreen,
  Row,
  spacing,
  Text,
  TextField,
  useFormatter,
  useValidatedForm,
} from '../../ui';
import {
  createHabitFormSchema,
  TARGET_KINDS,
  toFormValues,
  toHabitFields,
  type HabitFormValues,
} from './habit-form-values';
import { COMPARISON_LABELS, SCHEDULE_LABELS } from './habit-text';
import { useHabitActions } from './use-habit-actions';

const SCHEDULE_OPTIONS = buildOptions(SCHEDULE_KINDS, SCHEDULE_LABELS);
const TARGET_OPTIONS = buildOptions(TARGET_KINDS, { none: 'Yes or no', ...COMPARISON_LABELS });
const TIMES_PER_WEEK_VALUES = [1, 2, 3, 4, 5, 6];

function WeekdaysField({ control }: { control: Control<HabitFormValues> }): ReactNode {
  const { formatWeekday, weekStart } = useFormatter();
  const { field, fieldState } = useController({ control, name: 'weekdays' });

  function toggleWeekday(weekday: Weekday): void {
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter((value) => value !== weekday)
        : [...field.value, weekday].sort(),
    );
  }

  return (
    <FieldFrame label="Days" errorMessage={fieldState.error?.message}>
      <Row wraps gap="sm">
        {listWeekdays(weekStart).map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'weekday')}
            accessibilityLabel={formatWeekday(weekday, 'longWeekday')}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function HabitFormScreen({ route }: RouteProps<'HabitForm'>): ReactNode {
  const habit = route.params?.habit;
  const { locale, formatNumber } = useFormatter();
  const { createHabit, updateHabit } = useHabitActions();
  const initialValues = toFormValues(habit, locale);
  const form = useValidatedForm(createHabitFormSchema(locale), initialValues);
  const { control } = form;
  const [scheduleKind, targetKind] = useWatch({ control, name: ['scheduleKind', 'targetKind'] });
  const isWeekly = scheduleKind === 'timesPerWeek';
  const changesStreakUnit = isWeekly !== (initialValues.scheduleKind === 'timesPerWeek');

  function saveHabit(values: HabitFormValues): Promise<boolean> {
    const fields = toHabitFields(values, locale);
    if (!habit) return createHabit(fields);
    return updateHabit({
      habitId: habit.id,
      before: toHabitFields(initialValues, locale),
      after: fields,
    });
  }

  return (
    <FormScreen
      title={habit ? 'Edit habit' : 'New habit'}
      accent="habits"
      form={form}
      onSave={saveHabit}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Read, stretch, practise…"
          autoFocus={!habit}
        />
      </Card>
      <Card>
        <ChoiceField
          control={control}
          name="scheduleKind"
          label="Schedule"
          options={SCHEDULE_OPTIONS}
        />
        {scheduleKind === 'chosenDays' && <WeekdaysField control={control} />}
        {isWeekly && (
          <ChoiceField
            control={control}
            name="timesPerWeek"
            label="Days a week"
            options={TIMES_PER_WEEK_VALUES.map((value) => ({ value, label: formatNumber(value) }))}
          />
        )}
      </Card>
      <Card>
        <ChoiceField
          control={control}
          name="targetKind"
          label="Daily target"
          options={TARGET_OPTIONS}
          onSelect={() => form.getValues('amount') && form.trigger('amount')}
        />
        {targetKind !== 'none' && (
          <>
            <TextField control={control} name="amount" label="Amount" inputMode="decimal" />
            <TextField
              control={control}
              name="unit"
              label="Unit"
              placeholder="pages, minutes, cups…"
              autoCapitalize="none"
            />
          </>
        )}
      </Card>
      {habit && (
        <Text
          variant="label"
          weight="regular"
          color="textSecondary"
          style={{ padding: spacing.xs }}
        >
          Changes apply from today. Past days keep the schedule and target they had.
          {changesStreakUnit && ` A new streak starts, counted in ${isWeekly ? 'weeks' : 'days'}.`}
        </Text>
      )}
    </FormScreen>
  );
}
