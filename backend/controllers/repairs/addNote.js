import { atomically } from '../../services/atomic.js';
import { appendNote } from '../../services/requests.js';

export const addNote = (context, input) =>
  atomically(context, (work) =>
    appendNote(work, context, { ...input, kind: 'note', noticeKind: 'requestNote' }),
  );
