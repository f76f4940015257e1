import { HEAD_BYTES } from '@doorsill/domain/documents/files.js';
import { File } from 'expo-file-system';
import { scratchFolder } from '../scratchFolder';

/** Moves the picker's copy to where a sign-out erases it, and reads its size and its first bytes. */
export async function takePicked(asset) {
  const file = new File(asset.uri);
  file.move(new File(scratchFolder(), 'picked.pdf'));
  const handle = file.open();
  const head = file.size > 0 ? handle.readBytes(Math.min(HEAD_BYTES, file.size)) : [];
  handle.close();
  return { uri: file.uri, sizeBytes: file.size, head };
}
