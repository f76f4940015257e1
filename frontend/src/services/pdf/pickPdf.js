import { MIME_TYPES, uploadProblem } from '@doorsill/domain/documents/files.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { getDocumentAsync } from 'expo-document-picker';
import { takePicked } from './takePicked';

/** Resolves to `{ uri, name, sizeBytes }`, or to null if nothing is picked. An unfit file is refused by name. */
export async function pickPdf() {
  const { canceled, assets } = await getDocumentAsync({ type: MIME_TYPES.pdf, copyToCacheDirectory: true });
  if (canceled) return null;
  const { name } = assets[0];
  const { uri, sizeBytes, head } = await takePicked(assets[0]);
  const problem = uploadProblem({ name, type: 'pdf', sizeBytes, head });
  if (problem) throw new Refusal('invalid', problem);
  return { uri, name, sizeBytes };
}
