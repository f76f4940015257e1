import { LIMITS } from '@doorsill/domain/limits.js';
import { requestForm } from '@doorsill/domain/schemas/repairs.js';
import { useEffect, useRef } from 'react';
import { forgetMedia } from '../../services/mediaStore';
import { enqueue } from '../../stores/outbox/outbox';
import { newId } from '../../utils/newId';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { useCheckedForm } from '../useCheckedForm';

/** The form for a repair request. Submitting puts it in the outbox, so it needs no connection. */
export function useNewRequest({ leaseId, category = null, onQueued }) {
  const id = useRef(null);
  const queued = useRef(false);

  const form = useCheckedForm({
    schema: requestForm,
    defaultValues: { title: '', description: '', category, urgency: 'normal', photoKeys: [] },
    async onSubmit(input) {
      await enqueue({
        id: (id.current ??= newId()),
        kind: 'request',
        leaseId,
        input,
        fileKeys: input.photoKeys,
      });
      queued.current = true;
      onQueued();
    },
  });

  const { getValues, setValue } = form;
  const setPhotos = (change) => setValue('photoKeys', change(getValues('photoKeys')), { shouldDirty: true });
  const picker = usePhotoPicker(leaseId, (key) => setPhotos((keys) => [...keys, key]));

  // An abandoned form takes its photos with it.
  useEffect(
    () => () => {
      if (!queued.current) getValues('photoKeys').forEach(forgetMedia);
    },
    [getValues],
  );

  const photos = {
    busy: picker.busy,
    notice: picker.notice,
    onAdd: () => picker.pick(LIMITS.photosPerRequest - getValues('photoKeys').length),
    onRemove(key) {
      setPhotos((keys) => keys.filter((other) => other !== key));
      forgetMedia(key);
    },
  };
  return { form, photos };
}
