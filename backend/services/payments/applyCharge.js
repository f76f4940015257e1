import { totalCents } from '@doorsill/domain/payments/amounts.js';
import { failureFor } from '@doorsill/domain/payments/failures.js';
import { isInFlight, nextCheckAt, stepsToward } from '@doorsill/domain/payments/status.js';
import { atomically } from '../atomic.js';
import { invoicesPaidBy, postToLedger } from '../ledger/postToLedger.js';
import { announceStep } from './announceStep.js';
import { blockMethod } from './methods.js';

const failed = ({ status, failureCode }) => ({
  status: 'failed',
  failure: { code: failureCode, returned: status === 'returned' },
});

/** Each step tells the journal what happened, and gives the payment's changed fields. */
const STEPS = {
  awaitCheck: ({ charge }) => ({ nextAction: charge.nextAction }),
  process: () => ({ status: 'processing' }),
  settle({ journal, payment, now }) {
    const { allocations } = journal.settle(payment);
    return { status: 'succeeded', settledAt: now, allocations, invoiceId: allocations[0]?.invoiceId ?? null };
  },
  fail({ journal, payment, charge }) {
    journal.release(payment.id);
    return failed(charge);
  },
  return({ journal, payment, charge }) {
    journal.returnPayment(payment);
    return failed(charge);
  },
  refund({ journal, payment, step }) {
    journal.refund(payment, step);
    return {
      status: step.isLast ? 'refunded' : 'succeeded',
      refundedCents: payment.refundedCents + step.amountCents,
      refundIds: [...payment.refundIds, step.id],
    };
  },
};

/** The one function that moves a payment's status. It is safe to repeat, and to give an outdated `charge`. */
export function applyCharge(context, { id, leaseId }, charge) {
  const { now } = context;

  return atomically(context, async (work) => {
    const [stored, lease] = await work.getAll([`payments/${id}`, `leases/${leaseId}`]);
    if (charge.totalCents !== totalCents(stored)) {
      throw new Error(
        `Payment ${id} is for ${totalCents(stored)} cents; its charge is for ${charge.totalCents}.`,
      );
    }
    const steps = stepsToward(stored, charge);
    if (steps.length === 0) return stored;

    let payment = { ...stored, processorIntentId: charge.id, nextAction: null };
    function takeSteps(journal) {
      for (const step of steps) {
        payment = { ...payment, ...STEPS[step.type]({ journal, payment, charge, step, now }) };
        announceStep(work, context, { step, before: stored, payment, lease });
      }
    }

    if (steps.every(({ type }) => type === 'awaitCheck' || type === 'process')) {
      takeSteps();
    } else {
      const paidInvoices = isInFlight(stored) ? [] : await invoicesPaidBy(work, context, id);
      postToLedger(work, context, lease, (journal) => {
        journal.include(paidInvoices);
        takeSteps(journal);
      });
    }

    if (payment.failure && failureFor(payment.failure.code).revokesMandate) {
      await blockMethod(work, context, payment.methodId);
    }
    payment.checkAt = nextCheckAt(payment, now);
    work.update(`payments/${id}`, payment);
    return payment;
  });
}
