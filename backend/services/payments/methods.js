import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { dateAt } from '@doorsill/domain/calendar/format.js';
import { failureFor } from '@doorsill/domain/payments/failures.js';
import { METHOD_PROBLEMS, methodProblem } from '@doorsill/domain/payments/methods.js';
import { invalidField, notFound } from '@doorsill/domain/refusal.js';
import { atomically } from '../atomic.js';
import { stopAutopay } from '../autopay/stopAutopay.js';

/** Derived from the processor's id, so that saving twice makes one record and a webhook finds it. */
export const methodPathFor = (processorMethodId) =>
  `paymentMethods/method_${createHash('sha256').update(processorMethodId).digest('hex').slice(0, 32)}`;

/** All that we keep of what the processor knows about a method. */
export const methodFacts = ({ id, customerId, kind, label, funding, expiresMonth, status }) => ({
  processorMethodId: id,
  processorCustomerId: customerId,
  kind,
  label,
  funding,
  expiresMonth,
  status,
});

export const methodsOf = ({ db }, uid) => db.collection('paymentMethods').where('userId', '==', uid);

export function methodOfUser(method, uid) {
  if (method?.userId !== uid) throw notFound('payment method');
  return method;
}

export function usableMethod(method, uid, today) {
  const problem = methodProblem(methodOfUser(method, uid), today);
  if (problem) throw invalidField('methodId', METHOD_PROBLEMS[problem].advice);
  return method;
}

/** Follows a change at the processor, such as a verified account or a reissued card. A block is never lifted. */
export const syncMethod = (context, processorMethodId) =>
  atomically(context, async (work) => {
    const path = methodPathFor(processorMethodId);
    const stored = await work.get(path);
    const found = stored && (await context.processor.getMethod(processorMethodId));
    if (!found || stored.status === 'blocked') return stored;
    const method = { ...stored, ...methodFacts(found) };
    if (!isDeepStrictEqual(method, stored)) work.update(path, method);
    return method;
  });

/** The bank has withdrawn its leave to charge this method. */
async function blockMethod(work, context, methodId) {
  const path = `paymentMethods/${methodId}`;
  if (await work.get(path)) work.update(path, { status: 'blocked' });
  await stopAutopay(work, context, { methodId }, 'mandate_revoked');
}

/** Carries a payment's outcome over to its method: a block, a decline, or the success that clears one. */
export async function noteOutcome(work, context, { methodId, status, failure, timeZone }) {
  const { revokesMandate, isDecline } = failure ? failureFor(failure.code) : {};
  if (revokesMandate) await blockMethod(work, context, methodId);
  if (!isDecline && status !== 'succeeded') return;

  const path = `paymentMethods/${methodId}`;
  const method = await work.get(path);
  const declinedOn = isDecline ? dateAt(context.now, timeZone) : null;
  if (method && (method.declinedOn ?? null) !== declinedOn) work.update(path, { declinedOn });
}
