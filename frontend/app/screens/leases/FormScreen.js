import { placeOf } from '@doorsill/domain/words.js';
import { Banner, Button, Loaded, MoneyBlock, Screen, Text } from '../../../src/components';
import { useLease } from '../../../src/hooks/useLease';
import { useOnline } from '../../../src/hooks/useOnline';

/** A form starts from its records, so `children(data)` is drawn only once they are known. */
export function WhenLoaded({ title, from, what, children }) {
  if (from.data) return children(from.data);
  return (
    <Screen title={title}>
      <Loaded from={from} what={what} rows={2} />
    </Screen>
  );
}

/** The screen for a `Form` that takes the route's lease. */
export const leaseFormScreen = (title, Form) =>
  function LeaseFormScreen({ route }) {
    return (
      <WhenLoaded title={title} from={useLease(route.params.leaseId)} what="this lease">
        {(lease) => <Form key={lease.id} title={title} lease={lease} />}
      </WhenLoaded>
    );
  };

/** `submit` holds the props of the pinned button. A refusal shows above it, where it cannot scroll out of view. */
export function FormScreen({ title, place, form, submit, children }) {
  const online = useOnline();
  return (
    <Screen
      title={title}
      subtitle={place && placeOf(place)}
      offlineNote="This needs a connection."
      footer={
        <>
          <Banner tone="bad" message={form.problem} />
          <Button busy={form.busy} disabled={!online} onPress={form.submit} {...submit} />
        </>
      }
    >
      {children}
    </Screen>
  );
}

export function WhatHappensNext({ note, children }) {
  return (
    <MoneyBlock>
      <Text variant="label" role="heading" aria-level={2}>
        What happens next
      </Text>
      {children}
      <Text variant="caption">{note}</Text>
    </MoneyBlock>
  );
}
