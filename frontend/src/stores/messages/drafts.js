import { newId } from '../../utils/newId';
import { enqueue } from '../outbox/outbox';
import { accountStore } from '../savedStore';

const BLANK = { text: '', photoKey: null };

/** The message being written in each thread, by its lease. */
export const draftsStore = accountStore('drafts', {});

export const draftIn = (drafts, leaseId) => drafts[leaseId] ?? BLANK;

export function editDraft(leaseId, fields) {
  const { [leaseId]: before = BLANK, ...others } = draftsStore.getState();
  const draft = { ...before, ...fields };
  // On a full disk the draft still lasts until the app closes, and sending it says what is wrong.
  draftsStore
    .setState(draft.text || draft.photoKey ? { ...others, [leaseId]: draft } : others, true)
    .catch(() => {});
}

/** Moves the draft to the outbox. It is cleared at once, so a second tap finds nothing to send. */
export async function sendDraft(leaseId, senderId) {
  const draft = draftIn(draftsStore.getState(), leaseId);
  const input = { senderId, text: draft.text.trim(), photoKey: draft.photoKey };
  if (!input.text && !input.photoKey) return;

  const saving = enqueue({
    id: newId(),
    kind: 'message',
    leaseId,
    input,
    fileKeys: draft.photoKey ? [draft.photoKey] : [],
  });
  editDraft(leaseId, BLANK);
  try {
    await saving;
  } catch (error) {
    editDraft(leaseId, draft);
    throw error;
  }
}
