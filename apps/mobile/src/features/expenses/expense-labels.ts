import type { ExpenseCategory, ExpenseDetails, Frequency } from '@all-one/domain/expenses';
import type { IconName } from '../../ui';

const MAX_TITLE_LENGTH = 60;

export const CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  food: 'Food',
  transport: 'Transport',
  shopping: 'Shopping',
  bills: 'Bills',
  health: 'Health',
  education: 'Education',
  fun: 'Fun',
  other: 'Other',
};

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  food: 'silverware-fork-knife',
  transport: 'bus',
  shopping: 'shopping',
  bills: 'receipt-text',
  health: 'heart-pulse',
  education: 'book-open-variant',
  fun: 'ticket',
  other: 'dots-horizontal',
};

export const REPEAT_LABELS: Record<Frequency | 'never', string> = {
  never: 'Never',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};

/** The start of the note, or the category when there is no note. */
export function formatExpenseTitle({
  note,
  category,
}: Pick<ExpenseDetails, 'note' | 'category'>): string {
  if (!note) return CATEGORY_LABELS[category];
  const characters = Array.from(note);
  return characters.length > MAX_TITLE_LENGTH
    ? `${characters.slice(0, MAX_TITLE_LENGTH).join('')}…`
    : note;
}
