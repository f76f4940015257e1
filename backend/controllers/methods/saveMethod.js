import { notFound } from '@doorsill/domain/refusal.js';
import { atomically } from '../../services/atomic.js';
import { methodFacts, methodPathFor } from '../../services/payments/methods.js';

/** The client brings only the id that the sheet gave it. The kind and the label come from the processor. */
export async function saveMethod(context, { processorMethodId }) {
  const { uid, now } = context;
  const found = await context.processor.getMethod(processorMethodId);
  if (!found || found.customerId !== context.user.processorCustomerId) throw notFound('payment method');

  return atomically(context, async (work) => {
    const path = methodPathFor(processorMethodId);
    const [user, stored] = await work.getAll([`users/${uid}`, path]);
    if (stored) return stored;
    const method = work.create(path, { ...methodFacts(found), userId: uid, createdAt: now });
    if (!user.defaultMethodId) work.update(`users/${uid}`, { defaultMethodId: method.id });
    return method;
  });
}
