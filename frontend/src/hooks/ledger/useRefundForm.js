import { formatMoney } from '@doorsill/domain/money/format.js';
import { beyondCreditCents, checkRefund } from '@doorsill/domain/payments/refunds.js';
import { refundForm } from '@doorsill/domain/schemas/ledger.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { confirm } from '../../context/dialogs';
import { toast } from '../../context/toast';
import { useCheckedForm } from '../useCheckedForm';
import { useCreatingCall } from '../useCreatingCall';

const questionFor = ({ recorded }, amount) => ({
  title: recorded ? `Record a refund of ${amount}?` : `Refund ${amount}?`,
  message: 'This can’t be undone.',
  confirmLabel: recorded ? 'Yes, record it' : 'Yes, refund it',
  destructive: true,
});

/**
 * `amountCents` is known while it can be refunded, and `restCents` is the part of it that credit does not cover.
 * The form `isClosed` once any refund overtakes it, also its own whose reply was lost.
 */
export function useRefundForm(lease, payment, onDone) {
  const { refundableCents, refundedCents } = payment;
  const send = useCreatingCall('ledger.refund');
  const [seenCents] = useState(refundedCents);
  const isOpen = refundedCents === seenCents && refundableCents > 0 && !payment.pendingRefund;
  const form = useCheckedForm({
    askBeforeLeaving: isOpen,
    schema: refundForm,
    defaultValues: {
      leaseId: lease.id,
      paymentId: payment.id,
      amountCents: formatMoney(Math.min(lease.creditCents || refundableCents, refundableCents)),
      owedAgain: null,
      refundedCents,
    },
    async onSubmit(refund) {
      checkRefund(refund, lease, refundableCents);
      const amount = formatMoney(refund.amountCents);
      if (!(await confirm(questionFor(payment, amount)))) return;
      const { status } = await send(refund);
      if (status === 'refunded') toast(`${amount} is refunded.`);
      onDone();
    },
  });

  const values = useWatch({ control: form.control });
  const typedCents = refundForm.safeParse(values).data?.amountCents;
  const amountCents = typedCents <= refundableCents ? typedCents : null;
  const restCents = beyondCreditCents(lease, amountCents ?? refundableCents);
  return { form, amountCents, restCents, owedAgain: values.owedAgain, isClosed: !isOpen && !form.busy };
}
