import { placeOf } from '@doorsill/domain/words.js';
import { useCallback, useEffect } from 'react';
import { onMediaSaved } from '../../services/mediaStore';
import { savedFileUri } from '../../services/savedFiles';
import { printedKey } from '../../stores/documents/printedCopies';
import { invoiceById } from '../../stores/history/sources';
import { useAnswer } from '../useAnswer';
import { useLease } from '../useLease';
import { useOnline } from '../useOnline';
import { useRecords } from '../useRecords';

/** The device's copy of `key`: undefined until that is known, and null where there is none. */
function useSavedCopy(key) {
  const { data, retry } = useAnswer(useCallback(() => savedFileUri(key), [key]));
  useEffect(() => onMediaSaved((saved) => saved === key && retry()), [key, retry]);
  return data;
}

/** What a document's row says beyond its record. */
export function useDocumentFacts({ id, fileKey, source, leaseId, place }) {
  const online = useOnline();
  const copy = useSavedCopy(fileKey ?? printedKey(id));
  const { data: lease } = useLease(leaseId);
  const { data: invoice } = useRecords(source?.invoiceId ? invoiceById(source.invoiceId) : null);
  const canBeDrawn = Boolean(source && lease && (invoice || !source.invoiceId));

  return {
    invoice,
    place: lease ? placeOf(lease) : place,
    saved: Boolean(copy),
    needsConnection: !online && copy === null && !canBeDrawn,
  };
}
