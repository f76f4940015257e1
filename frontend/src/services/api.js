import { callableFor } from '@doorsill/domain/actions.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { noReply } from '../utils/errors';
import { loadFirebase } from './firebase';

/** Runs a server action such as `payments.preview`. It only ever throws a `Refusal`. */
export async function call(action, input) {
  const firebase = await loadFirebase();
  try {
    return await firebase.callFunction(callableFor(action), { action, input });
  } catch ({ details }) {
    if (details?.reason) throw new Refusal(details.reason, details.message, details);
    // A link can be up and yet dead. Firestore's reconnection finds out which, and the offline state follows it.
    firebase.reconnect();
    throw noReply();
  }
}
