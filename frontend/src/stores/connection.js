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

export const noteServerAnswering = (answering) => change({ answering });

export const onBackOnline = (listener) =>
  connectionStore.subscribe((state, before) => isOnline(state) && !isOnline(before) && listener());

export const watchConnection = () =>
  watchLink((linked) => {
    const regained = linked && !connectionStore.getState().linked;
    change({ linked });
    if (regained)
      loadFirebase().then(
        (firebase) => firebase.reconnect(),
        () => noteServerAnswering(false),
      );
  });
