import { SECOND } from '@doorsill/domain/durations.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { create } from 'zustand';
import { clock } from '../../services/clock';
import { forgetMedia } from '../../services/mediaStore';
import { accountStore } from '../savedStore';
import { SENDERS } from './senders';

const SENT_LINGERS = 5 * SECOND;

/** What has not reached the server yet, oldest first. */
export const outboxStore = accountStore('outbox', { items: [] });

/** What is happening to an item right now, by its id: `{ saving }` or `{ state, progress }`. */
export const activityStore = create(() => ({}));

/** A sent item stays on show until its record has had time to come back from the server. */
export const justSentStore = create(() => ({ items: [] }));

outboxStore.persist.onHydrate(() => justSentStore.setState({ items: [] }));

const without = (id) => (state) => ({ items: state.items.filter((item) => item.id !== id) });

const findItem = (id) => outboxStore.getState().items.find((item) => item.id === id);

// If one of these changes misses the disk, the item is sent again, which the server takes as the same one.
const amend = (change) => outboxStore.setState(change).catch(console.warn);

const patch = (id, fields) =>
  amend(({ items }) => ({ items: items.map((item) => (item.id === id ? { ...item, ...fields } : item)) }));

export const noteActivity = (id, activity) =>
  activityStore.setState(
    ({ [id]: _before, ...rest }) => (activity ? { ...rest, [id]: activity } : rest),
    true,
  );

/**
 * Resolves once the item is on disk; only then is it sent. `id` becomes the id of its record, and `input` is what
 * its kind's sender takes. Each of `fileKeys` names a saved file, which is uploaded first.
 */
export async function enqueue({ id, kind, leaseId, input, fileKeys = [] }) {
  if (!Object.keys(SENDERS).includes(kind)) throw new Error(`A ${kind} cannot wait in the outbox.`);
  if (findItem(id)) return;

  const item = {
    id,
    kind,
    leaseId,
    input,
    fileKeys,
    uploadedKeys: [],
    refusal: null,
    createdAt: clock.now(),
  };
  noteActivity(id, { saving: true });
  try {
    await outboxStore.setState(({ items }) => ({ items: [...items, item] }));
  } catch {
    await amend(without(id));
    throw new Refusal('no_room', 'This phone has no room to save that. Free some space and try again.');
  } finally {
    noteActivity(id, null);
  }
}

export function nextToSend(kinds) {
  const item = outboxStore.getState().items.find(({ kind, refusal }) => kinds.includes(kind) && !refusal);
  return item && !activityStore.getState()[item.id]?.saving ? item : null;
}

export const markUploaded = (id, key) => patch(id, { uploadedKeys: [...findItem(id).uploadedKeys, key] });

export const markRefused = (id, refusal) => patch(id, { refusal });

export function markSent(item) {
  justSentStore.setState(({ items }) => ({ items: [...items, item] }));
  setTimeout(() => justSentStore.setState(without(item.id)), SENT_LINGERS);
  amend(without(item.id));
}

export const retryItem = (id) => patch(id, { refusal: null, uploadedKeys: [] });

export async function discardItem(id) {
  const fileKeys = findItem(id)?.fileKeys ?? [];
  await outboxStore.setState(without(id));
  await Promise.all(fileKeys.map(forgetMedia));
}
