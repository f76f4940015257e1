import { dateAt } from '@doorsill/domain/calendar/format.js';
import { preferredMethod } from '@doorsill/domain/payments/methods.js';
import { atomically } from '../../services/atomic.js';
import { stopAutopay } from '../../services/autopay/stopAutopay.js';
import { methodOfUser, methodsOf } from '../../services/payments/methods.js';
import { readRecord } from '../../services/records.js';

export async function removeMethod(context, { methodId }) {
  const { uid, now } = context;
  const path = `paymentMethods/${methodId}`;
  // The processor forgets it first: were that to fail, the method would still be listed, to be removed again.
  await context.processor.removeMethod(methodOfUser(await readRecord(context, path), uid).processorMethodId);

  await atomically(context, async (work) => {
    const user = await work.get(`users/${uid}`);
    const others = (await work.query(methodsOf(context, uid))).filter(({ id }) => id !== methodId);
    const next = preferredMethod(others, [user.defaultMethodId], dateAt(now, 'UTC'));
    work.update(`users/${uid}`, { defaultMethodId: next?.id ?? null });
    work.delete(path);
    await stopAutopay(work, context, { methodId }, 'method_removed');
  });
}
