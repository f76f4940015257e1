import { keepTogether } from './keepTogether';

test('a line can break around a method or a time, but not inside one', () => {
  expect(keepTogether('From Checking •• 5559 at 11:41 PM').split(' ')).toEqual([
    'From',
    'Checking\u00a0••\u00a05559',
    'at',
    '11:41\u00a0PM',
  ]);
});
