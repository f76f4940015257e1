import { Banner, Button, Sheet } from '../../../src/components';
import { FormField } from '../../../src/components/form';
import { useRenameForm } from '../../../src/hooks/documents/useDocumentEdits';

export function RenameSheet({ document, onClose }) {
  const form = useRenameForm(document, onClose);
  return (
    <Sheet visible title="Rename document" onClose={onClose}>
      <Banner tone="bad" message={form.problem} />
      <FormField
        form={form}
        name="title"
        label="Name"
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Button label="Save name" busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
