import { placeOf } from '@doorsill/domain/words.js';
import { PAPER_KINDS } from '../../stores/documents/paperKinds';
import { documentById } from '../../stores/documents/sources';
import { useToday } from '../useClock';
import { useLease } from '../useLease';
import { useMediaUri } from '../useMediaUri';
import { joinRecords, useRecords } from '../useRecords';
import { useUid } from '../useSession';
import { usePaperFile } from './usePaperFile';

const NOT_NEEDED = { data: null, retry() {} };
const NOT_YET = { retry() {} };

function useDrawnFile(document, lease) {
  const { id, title, source, leaseId } = document ?? {};
  const kind = PAPER_KINDS[source?.type];
  const records = useRecords(kind?.records?.(source));
  const uid = useUid();
  const today = useToday(lease.data?.timeZone);
  const inputs = joinRecords(
    [kind?.records ? records : NOT_NEEDED, leaseId ? lease : NOT_NEEDED],
    (data, itsLease) => ({ source, data, lease: itsLease, uid, today }),
  );
  return usePaperFile({ paperId: id, name: title, inputs: kind ? inputs : NOT_YET, draw: kind?.paper });
}

function useUploadedFile(document, place) {
  const { data: uri, ...state } = useMediaUri(document?.fileKey);
  return { ...state, data: uri && { uri, name: `${document.title} - ${place}`, type: 'pdf' } };
}

/** A document's record and place, and its PDF as `file`, whether that was uploaded or is drawn here. */
export function useDocument(documentId) {
  const record = useRecords(documentById(documentId));
  const document = record.data;
  const lease = useLease(document?.leaseId);
  const place = lease.data ? placeOf(lease.data) : document?.place;
  const drawn = useDrawnFile(document, lease);
  const uploaded = useUploadedFile(document, place);

  if (!document) return { file: record };
  return { document, place, file: document.fileKey ? uploaded : drawn };
}
