import { movesFrom } from '@doorsill/domain/repairs/requests.js';
import { noteForm, remarkForm } from '@doorsill/domain/schemas/repairs.js';
import { useState } from 'react';
import { useCheckedForm } from '../useCheckedForm';
import { useCreatingCall } from '../useCreatingCall';

/** A form in a sheet. Closing the sheet keeps what was typed for the next time that it opens. */
function useUpdateSheet(request, action, schema, fields) {
  const [visible, setVisible] = useState(false);
  const send = useCreatingCall(action);
  const form = useCheckedForm({
    schema,
    defaultValues: { text: '' },
    async onSubmit(values) {
      await send({ ...values, ...fields, requestId: request.id });
      setVisible(false);
      form.reset();
    },
  });
  return { form, visible, open: () => setVisible(true), close: () => setVisible(false) };
}

export const useNoteSheet = (request) => useUpdateSheet(request, 'repairs.addNote', noteForm);

export const useStillAProblemSheet = (request) =>
  useUpdateSheet(request, 'repairs.stillAProblem', remarkForm);

/**
 * The sheet offers what was possible when it opened: `{ moves, status, reopened }`. Were it to follow the request,
 * a second try after a lost reply would make the next move.
 */
export function useMoveSheet(request) {
  const moves = movesFrom(request);
  const [offer, setOffer] = useState(null);
  const sheet = useUpdateSheet(request, 'repairs.move', remarkForm, { status: offer?.status });

  function open() {
    setOffer({ moves, status: moves[0], reopened: request.reopened });
    sheet.open();
  }
  return { ...sheet, moves, offer, open, pick: (status) => setOffer({ ...offer, status }) };
}
