import type { Expense, ExpenseCategory } from './schemas';

export interface NoteSuggestion {
  note: string;
  category: ExpenseCategory;
}

export function isSameNote(note: string, otherNote: string): boolean {
  return note.trim().localeCompare(otherNote.trim(), 'en', { sensitivity: 'base' }) === 0;
}

/**
 * Each distinct note with the category of its latest use, those that start with `text` first.
 * `expenses` must descend by date.
 */
export function listNoteSuggestions(expenses: readonly Expense[], text: string): NoteSuggestion[] {
  const suggestionByNote = new Map<string, NoteSuggestion>();
  for (const { note, category } of expenses) {
    if (note && !suggestionByNote.has(note.toLowerCase()))
      suggestionByNote.set(note.toLowerCase(), { note, category });
  }
  const getRank = ({ note }: NoteSuggestion): number =>
    note.toLowerCase().startsWith(text.toLowerCase()) ? 0 : 1;
  return [...suggestionByNote.values()].sort((a, b) => getRank(a) - getRank(b));
}
