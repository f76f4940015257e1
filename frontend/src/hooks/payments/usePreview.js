import { useCallback, useState } from 'react';
import { previewFee } from '../../stores/payments/commands';
import { useAnswer } from '../useAnswer';

/**
 * The server's figures for what the form shows. `preview` is set only while it matches the form in every way,
 * so it is the one thing that may be confirmed. `quote` holds the fees for this amount across a change of method.
 */
export function usePreview({ lease, invoiceId, amountCents, methodId, enabled }) {
  const { id: leaseId, payableCents } = lease;
  const ask = useCallback(async () => {
    const answer = await previewFee(amountCents, methodId && { id: methodId }, { leaseId, invoiceId });
    // The server knows a newer balance than the screen. The lease's listener is about to bring it.
    return answer.payableCents === payableCents ? answer : null;
  }, [amountCents, methodId, leaseId, invoiceId, payableCents]);
  const { data, error, retry } = useAnswer(enabled && amountCents !== null ? ask : null);

  const [latest, setLatest] = useState(null);
  if (data && data !== latest) setLatest(data);
  const stillHolds = latest?.amountCents === amountCents && latest.payableCents === payableCents;

  return { preview: data?.id ? data : null, quote: stillHolds ? latest : null, error, retry };
}
