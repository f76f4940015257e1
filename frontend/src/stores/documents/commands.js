import { call } from '../../services/api';
import { forgetMedia } from '../../services/mediaStore';

export const renameDocument = (input) => call('documents.rename', input);

export async function removeDocument({ id, fileKey }) {
  await call('documents.remove', { documentId: id });
  await forgetMedia(fileKey);
}
