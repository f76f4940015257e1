import { MAX_METHODS } from '@doorsill/domain/payments/methods.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { methodOfUser, methodsOf } from '../../services/payments/methods.js';
import { readRecord } from '../../services/records.js';

async function customerIdOf({ db, processor, uid, user }) {
  if (user.processorCustomerId) return user.processorCustomerId;
  const { id } = await processor.openCustomer(uid);
  await db.doc(`users/${uid}`).update({ processorCustomerId: id });
  return id;
}

/** Gives the secret that opens the processor's sheet for a new card or bank account. */
export async function startMethodSetup(context) {
  const { count } = (await methodsOf(context, context.uid).count().get()).data();
  if (count >= MAX_METHODS) {
    throw new Refusal('too_many', `You can keep ${MAX_METHODS} payment methods. Remove one to add another.`);
  }
  return context.processor.startMethodSetup(await customerIdOf(context));
}

/** The same for a saved bank account that awaits verification. */
export async function resumeMethodSetup(context, { methodId }) {
  const method = methodOfUser(await readRecord(context, `paymentMethods/${methodId}`), context.uid);
  return context.processor.startMethodSetup(method.processorCustomerId);
}
