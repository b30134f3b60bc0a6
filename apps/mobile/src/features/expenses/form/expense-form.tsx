import type { LocalDate } from '@all-one/domain/dates';
import {
  countOccurrencesThrough,
  type ExpenseCategory,
  type NoteSuggestion,
} from '@all-one/domain/expenses';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  buildOptions,
  Card,
  CurrencyField,
  DateField,
  FormScreen,
  OptionRow,
  RowGroup,
  TextField,
  useFormatter,
  useValidatedForm,
} from '../../../ui';
import { useDebouncedText } from '../../../ui/forms/use-debounced-text';
import { REPEAT_LABELS } from '../expense-labels';
import { AmountField } from './amount-field';
import { BudgetHint } from './budget-hint';
import { CategoryGrid } from './category-grid';
import {
  createExpenseFormSchema,
  type ExpenseFormValues,
  type RepeatValue,
} from './expense-form-values';
import { NoteSuggestions } from './note-suggestions';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface ExpenseFormProps {
  title: string;
  /** Without a `category` for a new expense. */
  initialValues: Omit<ExpenseFormValues, 'category'> & { category?: ExpenseCategory };
  /** Omit it to hide the Repeat row. */
  repeatValues?: readonly RepeatValue[];
  dateLabel?: string;
  minDate?: LocalDate;
  onSave: (values: ExpenseFormValues) => Promise<boolean>;
  onDelete?: () => Promise<boolean>;
}

export function ExpenseForm({
  initialValues,
  repeatValues,
  dateLabel = 'Date',
  minDate,
  ...screenProps
}: ExpenseFormProps): ReactNode {
  const { formatCount, locale, today } = useFormatter();
  // After travel or an import, a stored date can be later than today.
  const maxDate = initialValues.date > today ? initialValues.date : today;
  const form = useValidatedForm(createExpenseFormSchema(locale, maxDate), initialValues);
  const { control } = form;
  const [currency, category, note, date, repeat] = useWatch({
    control,
    name: ['currency', 'category', 'note', 'date', 'repeat'],
  });
  const isNew = initialValues.category === undefined;
  const [isCategoryChosen, setIsCategoryChosen] = useState(!isNew);
  const noteText = useDebouncedText(note.trim());
  const dueCount =
    isNew && repeat !== 'never'
      ? countOccurrencesThrough({ frequency: repeat, startDate: date }, today)
      : 0;

  function chooseCategory(nextCategory: ExpenseCategory): void {
    setIsCategoryChosen(true);
    form.setValue('category', nextCategory, EDIT_OPTIONS);
  }

  function suggestCategory(nextCategory: ExpenseCategory): void {
    if (!isCategoryChosen) form.setValue('category', nextCategory, EDIT_OPTIONS);
  }

  function applySuggestion(suggestion: NoteSuggestion): void {
    form.setValue('note', suggestion.note, EDIT_OPTIONS);
    chooseCategory(suggestion.category);
  }

  function chooseRepeat(nextRepeat: RepeatValue): void {
    form.setValue('repeat', nextRepeat, EDIT_OPTIONS);
    void form.trigger('date');
  }

  return (
    <FormScreen accent="expenses" form={form} {...screenProps}>
      <Card>
        <AmountField
          control={control}
          name="amount"
          label="Amount"
          currency={currency}
          autoFocus={isNew}
        />
        {isNew && <BudgetHint control={control} />}
      </Card>
      <Card title="Category">
        <CategoryGrid value={category} onChange={chooseCategory} />
      </Card>
      <Card>
        <TextField
          control={control}
          name="note"
          label="Note"
          isLabelHidden
          icon="pencil-outline"
          placeholder="Add a note (optional)"
        />
        {noteText !== '' && noteText !== initialValues.note && (
          <NoteSuggestions
            text={noteText}
            onSelect={applySuggestion}
            onExactMatch={suggestCategory}
          />
        )}
      </Card>
      <RowGroup>
        <DateField
          control={control}
          name="date"
          label={dateLabel}
          minDate={minDate}
          maxDate={repeat === 'never' ? maxDate : undefined}
        />
        {repeatValues && (
          <OptionRow
            icon="repeat"
            title="Repeat"
            subtitle={
              dueCount > 1 ? `Adds ${formatCount(dueCount, 'expense')} up to today` : undefined
            }
            options={buildOptions(repeatValues, REPEAT_LABELS)}
            value={repeat}
            onChange={chooseRepeat}
          />
        )}
        <CurrencyField
          control={control}
          name="currency"
          label="Currency"
          onSelect={() => form.getValues('amount') && form.trigger('amount')}
        />
      </RowGroup>
    </FormScreen>
  );
}
