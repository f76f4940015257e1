import { Banner, Button, Sheet } from '../../../src/components';
import { FormField } from '../../../src/components/form';

/** A sheet that adds to a request's timeline: any children, then a note. */
export function UpdateSheet({
  sheet: { form, visible, close },
  title,
  fieldLabel = 'Note (optional)',
  submitLabel,
  children,
}) {
  return (
    <Sheet title={title} visible={visible} onClose={close}>
      {children}
      <FormField
        form={form}
        name="text"
        label={fieldLabel}
        hint="Everyone on the lease sees it, and it can’t be edited later."
        multiline
      />
      <Banner tone="bad" message={form.problem} />
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
