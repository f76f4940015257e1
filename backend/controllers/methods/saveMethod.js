import { notFound } from '@doorsill/domain/refusal.js';
import { atomically } from '../../services/atomic.js';
import { methodFacts, methodPathFor } from '../../services/payments/methods.js';

/** The client brings only the id that the sheet gave it. The kind and the label come from the processor. */
export function saveMethod(context, { processorMethodId }) {
  const { uid, now, processor } = context;
  const path = methodPathFor(processorMethodId);

  return atomically(context, async (work) => {
    const [user, stored] = await work.getAll([`users/${uid}`, path]);
    const found = await processor.getMethod(processorMethodId);
    if (!found || found.customerId !== user.processorCustomerId) throw notFound('payment method');

    const facts = methodFacts(found);
    if (stored) {
      work.update(path, facts);
      return { ...stored, ...facts };
    }
    const method = work.create(path, { ...facts, userId: uid, createdAt: now });
    if (!user.defaultMethodId) work.update(`users/${uid}`, { defaultMethodId: method.id });
    return method;
  });
}
