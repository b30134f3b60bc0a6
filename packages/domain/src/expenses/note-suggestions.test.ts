import { expect, it } from 'vitest';
import { isSameNote, listNoteSuggestions } from './note-suggestions';

it('suggests the category of the latest use of a note', () => {
  const expenses = [
    { note: 'Gift', category: 'fun' },
    { category: 'food' },
    { note: 'gift', category: 'shopping' },
  ];

  expect(listNoteSuggestions(expenses, 'gift')).toEqual([{ note: 'Gift', category: 'fun' }]);
});

it('ranks a note that starts with text above a newer one that only contains it', () => {
  const expenses = [{ note: 'Lunch' }, { note: 'Coffee' }];

  expect(listNoteSuggestions(expenses, 'c')).toEqual([{ note: 'Coffee' }, { note: 'Lunch' }]);
});

it('suggests notes that differ only in accents once', () => {
  const expenses = [{ note: 'Café' }, { note: 'cafe' }];

  expect(listNoteSuggestions(expenses, 'caf')).toEqual([{ note: 'Café' }]);
});

it('compares notes without case, accents and outer whitespace', () => {
  expect(isSameNote('Café', 'cafe ')).toBe(true);
});
