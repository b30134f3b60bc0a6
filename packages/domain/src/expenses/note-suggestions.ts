import { foldCaseAndAccents } from '../text';
import type { Expense, ExpenseCategory } from './schemas';

export interface NoteSuggestion {
  note: string;
  category: ExpenseCategory;
}

function getNoteKey(note: string): string {
  return foldCaseAndAccents(note.trim());
}

export function isSameNote(note: string, otherNote: string): boolean {
  return getNoteKey(note) === getNoteKey(otherNote);
}

/**
 * Each distinct note with the category of its latest use, those that start with `text` first.
 * `expenses` must descend by date.
 */
export function listNoteSuggestions(expenses: readonly Expense[], text: string): NoteSuggestion[] {
  const suggestionByKey = new Map<string, NoteSuggestion>();
  for (const { note, category } of expenses) {
    if (!note) continue;
    const key = getNoteKey(note);
    if (!suggestionByKey.has(key)) suggestionByKey.set(key, { note, category });
  }
  const prefix = getNoteKey(text);
  const getRank = (key: string): number => (key.startsWith(prefix) ? 0 : 1);
  return [...suggestionByKey]
    .sort(([keyA], [keyB]) => getRank(keyA) - getRank(keyB))
    .map(([, suggestion]) => suggestion);
}
