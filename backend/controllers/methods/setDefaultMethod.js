import { atomically } from '../../services/atomic.js';
import { methodOfUser } from '../../services/payments/methods.js';

export const setDefaultMethod = (context, { methodId }) =>
  atomically(context, async (work) => {
    const path = `paymentMethods/${methodId}`;
    methodOfUser(await work.get(path), context.uid);
    work.hold(path);
    work.update(`users/${context.uid}`, { defaultMethodId: methodId });
  });
