import { DAY } from '@doorsill/domain/durations.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { syncMethod } from '../../services/payments/methods.js';
import { payoutAccountPath, syncPayoutAccount } from '../../services/payments/payoutAccounts.js';
import { refreshPayment } from '../../services/payments/submitPayment.js';
import { readRecord } from '../../services/records.js';

const EVENT_KEPT = 30 * DAY;

const HANDLERS = {
  async payment(context, paymentId) {
    const payment = await readRecord(context, `payments/${paymentId}`);
    if (payment) await refreshPayment(context, payment);
  },
  async payoutAccount(context, landlordId) {
    if (await readRecord(context, payoutAccountPath(landlordId)))
      await syncPayoutAccount(context, landlordId);
  },
  method: syncMethod,
};

/** Events repeat and arrive in any order, so one only says what to ask the processor about. */
export async function receiveProcessorEvent(context, request) {
  const event = await context.processor.readEvent(request);
  if (!event) throw new Refusal('forbidden', 'The signature does not match.');

  const { id, subject, reference } = event;
  const path = `webhookEvents/processor_${id}`;
  if (!HANDLERS[subject] || (await readRecord(context, path))) return;

  await HANDLERS[subject](context, reference);
  // Noted last, so that an event whose handling failed is handled when the processor sends it again.
  await context.db
    .doc(path)
    .set({ subject, reference, handledAt: context.now, discardAt: new Date(context.now + EVENT_KEPT) });
}
