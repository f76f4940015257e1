import { create } from 'zustand';
import { clock } from '../services/clock';
import { loadFirebase } from '../services/firebase';
import { watchLink } from '../services/network';
import { accountStore } from './savedStore';

/** `linked` is the device's own word. `answering` is whether the server is really there. */
export const connectionStore = create(() => ({ linked: true, answering: true }));

/** When the mirrored records were last known to be current. */
export const syncStore = accountStore('sync', { syncedAt: null });

export const isOnline = ({ linked, answering }) => linked && answering;

let inSync = false;

function change(fields) {
  connectionStore.setState(fields);
  const wasInSync = inSync;
  inSync = isOnline(connectionStore.getState()) && (inSync || fields.answering === true);
  if (inSync || wasInSync) syncStore.setState({ syncedAt: clock.now() });
}

// A failed call makes Firestore reconnect. Were that blip to count, coming back would repeat the call without end.
const BLIP_MS = 2000;
let silence = null;

export function noteServerAnswering(answering) {
  if (answering) {
    clearTimeout(silence);
    silence = null;
    change({ answering });
  } else {
    silence ??= setTimeout(() => change({ answering }), BLIP_MS);
  }
}

export const onBackOnline = (listener) =>
  connectionStore.subscribe((state, before) => isOnline(state) && !isOnline(before) && listener());

export const watchConnection = () =>
  watchLink((linked) => {
    // On a phone Firestore hears of neither a new link nor a return to the app, and can wait a minute to retry.
    const regained = linked && (!connectionStore.getState().linked || silence !== null);
    change({ linked });
    if (regained)
      loadFirebase().then(
        (firebase) => firebase.reconnect(),
        () => noteServerAnswering(false),
      );
  });
