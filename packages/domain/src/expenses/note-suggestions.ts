import type { Expense, ExpenseCategory } from './schemas';

export interface NoteSuggestion {
  note: string;
  category: ExpenseCategory;
}

export function isSameNote(note: string, otherNote: string): boolean {
  return note.trim().localeCompare(otherNote.trim(), 'en', { sensitivity: 'base' }) === 0;
}

/** Each distinct note with the category of its latest use. `expenses` must descend by date. */
export function listNoteSuggestions(expenses: readonly Expense[]): NoteSuggestion[] {
  const suggestionByNote = new Map<string, NoteSuggestion>();
  for (const { note, category } of expenses) {
    if (note && !suggestionByNote.has(note.toLowerCase()))
      suggestionByNote.set(note.toLowerCase(), { note, category });
  }
  return [...suggestionByNote.values()];
}
