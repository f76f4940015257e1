import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useGoBack } from '../../../src/components/shell/TopBar';
import { choose } from '../../../src/context/dialogs';
import { useDocument } from '../../../src/hooks/documents/useDocument';
import { useRemoval } from '../../../src/hooks/documents/useDocumentEdits';
import { useUid } from '../../../src/hooks/useSession';
import { PdfScreen } from './PdfScreen';
import { RenameSheet } from './RenameSheet';

const RENAME = { value: 'rename', label: 'Rename', icon: 'create-outline' };
const REPLACE = {
  value: 'replace',
  label: 'Replace',
  detail: 'This version stays readable',
  icon: 'swap-horizontal-outline',
};
const REMOVE = { value: 'remove', label: 'Remove', icon: 'trash-outline', tone: 'bad' };

function OpenDocument({ documentId }) {
  const navigation = useNavigation();
  const { document, place, file } = useDocument(documentId);
  const isMine = document?.uploaderId === useUid();
  const [renaming, setRenaming] = useState(false);
  const [remove, removing] = useRemoval(document, useGoBack());

  async function openMenu() {
    const options = document.inForce ? [RENAME, REPLACE, REMOVE] : [RENAME, REMOVE];
    const choice = await choose({ title: document.title, options });
    if (choice === RENAME.value) setRenaming(true);
    if (choice === REPLACE.value)
      navigation.replace('UploadDocument', { leaseId: document.leaseId, kind: 'lease' });
    if (choice === REMOVE.value) remove();
  }

  return (
    <PdfScreen
      title={document?.title ?? 'Document'}
      subtitle={place}
      // The record goes a moment before its removal is confirmed, which is no failure to load it.
      file={removing ? { ...file, error: null } : file}
      drawn={Boolean(document?.source)}
      action={
        isMine && {
          label: 'Edit document',
          icon: 'ellipsis-horizontal',
          disabled: removing,
          onPress: openMenu,
        }
      }
    >
      {renaming && isMine && <RenameSheet document={document} onClose={() => setRenaming(false)} />}
    </PdfScreen>
  );
}

/** A tapped notice can swap the document under an open screen, which then starts afresh. */
export const DocumentScreen = ({ route: { params } }) => (
  <OpenDocument key={params.documentId} documentId={params.documentId} />
);
