import { Refusal } from '@doorsill/domain/refusal.js';
import { noReply } from '../utils/errors';
import { loadFirebase } from './firebase';

const DENIED = Symbol('denied');

function unlessDenied(error) {
  if (error.code !== 'permission-denied') throw noReply();
  return DENIED;
}

/** Writes straight to Firestore, so that no message waits for a function to start. */
export async function writeMessage(message) {
  const firebase = await loadFirebase();
  const path = `threads/${message.threadId}/messages/${message.id}`;
  if ((await firebase.write(path, message, { stamp: 'sentAt' }).catch(unlessDenied)) !== DENIED) return;

  // The rules let a message be written once, so a denial may mean that an earlier try got through.
  const earlier = await firebase.read(path).catch(unlessDenied);
  if (earlier === DENIED) throw new Refusal('forbidden', 'You’re no longer part of this conversation.');
  if (!earlier) throw new Refusal('invalid', 'This message can’t be sent as it is.');
}

export const writeReadMarker = async (threadId, uid) =>
  (await loadFirebase()).write(`threads/${threadId}/markers/${uid}`, {}, { stamp: 'readAt' });
