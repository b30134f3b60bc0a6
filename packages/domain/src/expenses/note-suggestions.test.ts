import { expect, it } from 'vitest';
import { isSameNote, listNoteSuggestions } from './note-suggestions';

it('suggests the category of the latest use of a note', () => {
  const expenses = [
    { note: 'Gift', category: 'fun' },
    { category: 'food' },
    { note: 'gift', category: 'shopping' },
  ];

  expect(listNoteSuggestions(expenses)).toEqual([{ note: 'Gift', category: 'fun' }]);
});

it('compares notes without case, accents and outer whitespace', () => {
  expect(isSameNote('Café', 'cafe ')).toBe(true);
});
