import { canTakePayment } from '@doorsill/domain/payments/amounts.js';
import { preferredMethod, suggestedMethod } from '@doorsill/domain/payments/methods.js';
import { isPaused } from '@doorsill/domain/payments/rule.js';
import { useState } from 'react';
import { confirmPayment } from '../../stores/payments/attempts';
import { useToday } from '../useClock';
import { useOnline } from '../useOnline';
import { useProfile } from '../useSession';
import { useTask } from '../useTask';
import { useAmountEntry } from './useAmountEntry';
import { useAttempt } from './useAttempt';
import { useAddMethod } from './useMethods';
import { usePreview } from './usePreview';

export function usePayForm({ lease: liveLease, methods, invoiceId: openedFrom }) {
  const online = useOnline();
  const today = useToday(liveLease.timeZone);
  const attempt = useAttempt(liveLease.id);
  const [confirmedLease, setConfirmedLease] = useState(null);
  const [refusal, setRefusal] = useState(null);

  const [send, sending] = useTask(async (preview, renewPreview) => {
    setConfirmedLease(liveLease);
    setRefusal(null);
    const payment = await confirmPayment(preview).catch(setRefusal);
    if (!payment) renewPreview();
  });

  // The tenant's own payment changes the balance before its reply comes, and the figures must not move under them.
  const lease = sending ? confirmedLease : liveLease;
  const isUnresolved = !sending && Boolean(attempt) && attempt.outcome !== 'lost';

  // Autopay or a roommate may pay while this screen is open. Confirm waits until the tenant has taken that in.
  const [seenPayableCents, setSeenPayableCents] = useState(lease.payableCents);
  const balanceChanged = lease.payableCents !== seenPayableCents;
  function acknowledge() {
    setSeenPayableCents(lease.payableCents);
    setRefusal(null);
  }

  const [chosenId, chooseMethod] = useState(null);
  const suggested = suggestedMethod(methods, [useProfile()?.defaultMethodId], today);
  const method = preferredMethod(methods, [chosenId, suggested?.id], today);
  const [add, adding] = useAddMethod();
  async function addMethod(kind) {
    const added = await add(kind);
    if (added) chooseMethod(added.id);
  }

  // Where only full payments are taken, one charge cannot be paid ahead of the others.
  const invoiceId = lease.paymentRule ? null : openedFrom;
  const amount = useAmountEntry(lease, invoiceId, today);
  const fees = usePreview({
    lease,
    invoiceId,
    amountCents: amount.cents,
    methodId: method?.id ?? null,
    enabled: (online || sending) && !amount.isTyping && !isUnresolved && !isPaused(lease),
  });

  return {
    lease,
    invoiceId,
    today,
    amount,
    fees,
    method,
    chooseMethod,
    addMethod,
    adding,
    attempt,
    isUnresolved,
    isPaidAhead: !canTakePayment(lease, today),
    balanceChanged,
    acknowledge,
    refusal,
    sending,
    canConfirm: online && Boolean(fees.preview) && !balanceChanged && !adding,
    confirm: () => send(fees.preview, fees.retry),
  };
}
