import { atomically } from '../../services/atomic.js';
import { titled } from '../../services/documents/fileDocument.js';
import { ownUpload } from '../../services/documents/uploads.js';

export function renameDocument(context, { documentId, title }) {
  return atomically(context, async (work) => {
    const { document } = await ownUpload(work, context, documentId);
    work.update(`documents/${documentId}`, titled(title, document.keywords));
  });
}
