import { SECOND } from '@doorsill/domain/durations.js';
import { uploadMedia } from '../../services/mediaStore';
import { isDefinite, messageFor } from '../../utils/errors';
import { connectionStore, isOnline } from '../connection';
import {
  activityStore,
  markRefused,
  markSent,
  markUploaded,
  nextToSend,
  noteActivity,
  outboxStore,
} from './outbox';
import { SENDERS } from './senders';

// Each lane keeps its order. A long PDF has a lane of its own, so that it holds up no message.
const LANES = [['request', 'message'], ['upload']];

const LONGEST_PAUSE = 30 * SECOND;
const MAX_SERVER_FAULTS = 5;

async function deliver(item, isStopped) {
  const { id, fileKeys, uploadedKeys } = item;
  noteActivity(id, { state: 'sending' });
  for (const [index, key] of fileKeys.entries()) {
    if (uploadedKeys.includes(key)) continue;
    await uploadMedia(key, (part) =>
      noteActivity(id, { state: 'sending', progress: (index + part) / fileKeys.length }),
    );
    if (isStopped()) return;
    markUploaded(id, key);
  }
  await SENDERS[item.kind](item);
  if (!isStopped()) markSent(item);
}

function runLane(kinds) {
  let stopped = false;
  let busy = false;
  let pause = null;
  let failures = [];

  function resume() {
    clearTimeout(pause);
    pause = null;
    sendNext();
  }

  /** Silence is retried for as long as it takes. An item that keeps upsetting the server must let the rest by. */
  function handleFailure(item, error) {
    failures.push(error);
    const faults = failures.filter(({ reason }) => reason !== 'no_reply').length;
    if (isDefinite(error) || faults === MAX_SERVER_FAULTS) markRefused(item.id, messageFor(error));
    else pause = setTimeout(resume, Math.min(SECOND * 2 ** (failures.length - 1), LONGEST_PAUSE));
  }

  async function sendNext() {
    if (stopped || busy || pause || !isOnline(connectionStore.getState())) return;
    const item = nextToSend(kinds);
    if (!item) return;
    busy = true;
    await deliver(item, () => stopped).catch((error) => stopped || handleFailure(item, error));
    noteActivity(item.id, null);
    if (!pause) failures = [];
    busy = false;
    sendNext();
  }

  // Only a regained link cuts a pause short. Every failed call reconnects Firestore, which proves nothing.
  const followLink = (state, before) => (state.linked && !before.linked ? resume() : sendNext());
  const subscriptions = [
    connectionStore.subscribe(followLink),
    outboxStore.subscribe(sendNext),
    activityStore.subscribe(sendNext),
  ];
  sendNext();

  return function stop() {
    stopped = true;
    clearTimeout(pause);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Sends what is in the outbox, and whatever joins it, until the returned function is called. */
export function startCourier() {
  const lanes = LANES.map(runLane);
  return () => lanes.forEach((stop) => stop());
}
