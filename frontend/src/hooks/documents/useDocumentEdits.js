import { renameDocumentInput } from '@doorsill/domain/schemas/documents.js';
import { confirm } from '../../context/dialogs';
import { toast } from '../../context/toast';
import { removeDocument, renameDocument } from '../../stores/documents/commands';
import { useCheckedForm } from '../useCheckedForm';
import { useTask } from '../useTask';

export const useRenameForm = ({ id, title }, onRenamed) =>
  useCheckedForm({
    schema: renameDocumentInput,
    defaultValues: { documentId: id, title },
    askBeforeLeaving: false,
    onSubmit: (input) => renameDocument(input).then(onRenamed),
  });

/** `[remove, busy]`. It asks first. */
export const useRemoval = (document, onRemoved) =>
  useTask(async () => {
    const told = document.kind === 'lease' ? ' Your tenant will be told.' : '';
    const sure = await confirm({
      title: `Remove “${document.title}”?`,
      message: `Nobody on the lease will be able to open it in Doorsill again.${told}`,
      confirmLabel: 'Remove document',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!sure) return;
    await removeDocument(document);
    onRemoved();
    toast('Document removed');
  });
