import { plusMonths } from '@doorsill/domain/calendar/dates.js';
import { joinRecords } from '../useRecords';
import { useCollectedCents } from './useFigures';

function useMonthsAgo(books, count) {
  const month = plusMonths(books.month, -count);
  return joinRecords([useCollectedCents(books, month)], (cents) => ({ month, cents }));
}

/** `[{ month, cents }]`, ending with this month. */
export const useSixMonths = (books) =>
  joinRecords(
    [
      useMonthsAgo(books, 5),
      useMonthsAgo(books, 4),
      useMonthsAgo(books, 3),
      useMonthsAgo(books, 2),
      useMonthsAgo(books, 1),
      useMonthsAgo(books, 0),
    ],
    (...months) => months,
  );
