import { LIMITS } from '@doorsill/domain/limits.js';
import { useStore } from 'zustand';
import { toast } from '../../context/toast';
import { forgetMedia } from '../../services/mediaStore';
import { draftIn, draftsStore, editDraft, sendDraft } from '../../stores/messages/drafts';
import { messageFor } from '../../utils/errors';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { useUid } from '../useSession';

/** A thread's draft, which outlasts the screen and a restart. `excess` is how many characters too long it is. */
export function useComposer(leaseId, onSend) {
  const uid = useUid();
  const { text, photoKey } = useStore(draftsStore, (drafts) => draftIn(drafts, leaseId));
  const excess = Math.max(0, text.trim().length - LIMITS.message);

  function setPhoto(key) {
    if (photoKey) forgetMedia(photoKey);
    editDraft(leaseId, { photoKey: key });
  }

  const picker = usePhotoPicker(leaseId, setPhoto);
  const canSend = Boolean(text.trim() || photoKey) && excess === 0 && !picker.busy;

  function send() {
    if (!canSend) return;
    sendDraft(leaseId, uid).catch((error) => toast(messageFor(error), 'bad'));
    picker.clearNotice();
    onSend();
  }

  return {
    text,
    photoKey,
    excess,
    canSend,
    picker,
    send,
    setText: (typed) => editDraft(leaseId, { text: typed }),
    removePhoto: () => setPhoto(null),
  };
}
