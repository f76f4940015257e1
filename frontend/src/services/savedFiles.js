import { Directory, Paths } from 'expo-file-system';

/** Every file that the app keeps for an account is under this folder. */
export const savedFilesFolder = () => new Directory(Paths.document, 'accounts');

export async function eraseSavedFiles() {
  const folder = savedFilesFolder();
  if (folder.exists) folder.delete();
}
