import { totalCents } from '@doorsill/domain/payments/amounts.js';
import { stepsToward } from '@doorsill/domain/payments/status.js';
import { atomically } from '../atomic.js';
import { noteOutcome } from './methods.js';
import { takeSteps } from './takeSteps.js';

/** Brings a payment up to the processor's `charge`. It is safe to repeat, and to give an outdated one. */
export const applyCharge = (context, { id, leaseId }, charge) =>
  atomically(context, async (work) => {
    const [stored, lease] = await work.getAll([`payments/${id}`, `leases/${leaseId}`]);
    if (charge.totalCents !== totalCents(stored)) {
      throw new Error(
        `Payment ${id} is for ${totalCents(stored)} cents; its charge is for ${charge.totalCents}.`,
      );
    }
    const steps = stepsToward(stored, charge);
    if (steps.length === 0) return stored;

    const answered = { ...stored, processorIntentId: charge.id, nextAction: null };
    const payment = await takeSteps(work, context, { payment: answered, lease, steps, charge });
    if (payment.status !== stored.status) await noteOutcome(work, context, payment);
    return payment;
  });
