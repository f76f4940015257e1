import { expect, test } from 'vitest';
import { hasEveryWord, sortKeyOf } from './names.js';

test('names sort as people count', () => {
  const keys = ['2', '2b', '10', 'Locker 9', 'locker 11'].map(sortKeyOf);
  expect([...keys].sort()).toEqual(keys);
});

test('a search ignores order, case, accents and the kind of apostrophe', () => {
  expect(hasEveryWord('O’Neil Café, 9 Mill Road', " mill CAFE o'neil ")).toBe(true);
  expect(hasEveryWord('O’Neil Café, 9 Mill Road', 'mill street')).toBe(false);
});
