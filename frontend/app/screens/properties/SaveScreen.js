import { Banner, Button, Screen } from '../../../src/components';
import { useOnline } from '../../../src/hooks/useOnline';

/** A screen for a `useCheckedForm`, with its button and any refusal pinned at the foot. */
export function SaveScreen({ form, saveLabel, ...screen }) {
  const online = useOnline();
  const footer = (
    <>
      <Banner tone="bad" message={form.problem} />
      <Button label={saveLabel} busy={form.busy} disabled={!online} onPress={form.submit} />
    </>
  );
  return <Screen offlineNote="Saving needs a connection." footer={footer} {...screen} />;
}
