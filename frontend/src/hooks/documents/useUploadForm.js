import { LIMITS } from '@doorsill/domain/limits.js';
import { addDocumentInput } from '@doorsill/domain/schemas/documents.js';
import { useRef } from 'react';
import { z } from 'zod/v3';
import { LEASE_TITLE, queueUpload } from '../../stores/documents/uploads';
import { useCheckedForm } from '../useCheckedForm';

const schema = addDocumentInput.pick({ kind: true, title: true }).extend({
  leaseId: z.string({ message: 'Choose the lease that it belongs to.' }),
  file: z.object({ uri: z.string() }, { message: 'Choose a PDF.' }),
});

function titleFor({ kind, file }) {
  if (kind === 'lease') return LEASE_TITLE;
  return (
    file?.name
      .replace(/\.pdf$/i, '')
      .replaceAll('_', ' ')
      .slice(0, LIMITS.name) ?? ''
  );
}

/** The form's `change(name, value)` also suggests a title, until the user types their own. */
export function useUploadForm({ leaseId = null, kind }, onQueued) {
  const start = { leaseId, kind: kind === 'lease' ? 'lease' : 'other', file: null };
  const suggested = useRef(titleFor(start));
  const form = useCheckedForm({
    schema,
    defaultValues: { ...start, title: titleFor(start) },
    onSubmit: (values) => queueUpload(values).then(onQueued),
  });

  function change(name, value) {
    const options = { shouldDirty: name === 'file', shouldValidate: form.formState.isSubmitted };
    form.setValue(name, value, options);
    if (!['', suggested.current].includes(form.getValues('title'))) return;
    suggested.current = titleFor(form.getValues());
    form.setValue('title', suggested.current, options);
  }
  return { ...form, change };
}
