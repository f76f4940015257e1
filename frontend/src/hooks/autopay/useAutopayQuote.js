import { useState } from 'react';
import { autopayQuote } from '../../stores/autopay/sources';
import { useRecords } from '../useRecords';

/**
 * The server's quote for a choice, asked for again whenever what it rests on changes. While a new choice waits
 * for its `data`, `latest` keeps the one before, so that the page does not jump.
 */
export function useAutopayQuote(choice, { lease, autopay, today }) {
  const revision = JSON.stringify([
    lease.postedAt,
    lease.rentChanges,
    lease.paymentRule,
    autopay?.updatedAt,
    today,
  ]);
  const quote = useRecords(autopayQuote(choice), revision);
  const [latest, setLatest] = useState(quote.data);
  if (quote.data && quote.data !== latest) setLatest(quote.data);
  return { ...quote, latest };
}
