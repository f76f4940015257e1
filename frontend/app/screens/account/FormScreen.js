import { Banner, Button, Screen } from '../../../src/components';
import { Heading } from './Heading';

/** A heading, a form's fields, and its button, with `beneath` under that. `heading` adds a `text` to a `Heading`'s props. */
export function FormScreen({
  form,
  heading: { text, ...heading },
  submitLabel,
  beneath,
  children,
  ...screen
}) {
  return (
    <Screen
      title="Doorsill"
      offlineNote="This needs a connection."
      footer={
        <>
          <Banner tone="bad" message={form.problem} />
          <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
          {beneath}
        </>
      }
      {...screen}
    >
      <Heading {...heading}>{text}</Heading>
      {children}
    </Screen>
  );
}
