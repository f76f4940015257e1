import { useOnline } from '../../hooks/useOnline';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Screen } from '../Screen';

/** `submit` holds the props of the pinned button. A refusal shows above it, where it cannot scroll out of view. */
export function FormScreen({ form, submit, ...screen }) {
  const online = useOnline();
  const footer = (
    <>
      <Banner tone="bad" message={form.problem} />
      <Button busy={form.busy} disabled={!online} onPress={form.submit} {...submit} />
    </>
  );
  return <Screen offlineNote="This needs a connection." footer={footer} {...screen} />;
}
