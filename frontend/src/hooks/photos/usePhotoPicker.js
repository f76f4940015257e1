import { counted } from '@doorsill/domain/words.js';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { choose } from '../../context/dialogs';
import { dropCopy, pickPhotos } from '../../services/photoPicker';
import { keepPhoto } from '../../services/photos';
import { messageFor } from '../../utils/errors';
import { useUid } from '../useSession';
import { useTask } from '../useTask';

const SOURCES = [
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { value: 'library', label: 'Choose from library', icon: 'images-outline' },
];

const TO_SETTINGS = {
  tone: 'waiting',
  icon: 'camera-outline',
  link: { label: 'Open Settings', onPress: openSettings },
};

const noticeOf = (error) => ({
  tone: 'bad',
  message: messageFor(error),
  ...(error.reason === 'access_denied' && TO_SETTINGS),
});

/** `pick(room)` asks for up to that many photos and hands each one's key to `onKept`. `notice` is for a `Banner`. */
export function usePhotoPicker(leaseId, onKept) {
  const uploaderId = useUid();
  const [notice, setNotice] = useState(null);
  const showError = (error) => setNotice(noticeOf(error));

  const [pickFrom, busy] = useTask(async (source, room) => {
    setNotice(null);
    const picked = await pickPhotos(source, room);
    const extra = picked.splice(room);
    extra.forEach(({ uri }) => dropCopy(uri));
    if (extra.length > 0) setNotice({ message: `There was no room for ${counted(extra.length, 'photo')}.` });
    // One at a time: a decoded photo can take 200 MB.
    for (const photo of picked) await keepPhoto(photo, { leaseId, uploaderId }).then(onKept, showError);
  }, showError);

  async function pick(room) {
    Keyboard.dismiss();
    const source = await choose({ title: 'Add a photo', options: SOURCES });
    if (source) await pickFrom(source, room);
  }

  return { pick, busy, notice, clearNotice: () => setNotice(null) };
}
