import { counted } from '@doorsill/domain/words.js';
import { Banner, Button, EmptyState, Loaded, Row, RowCard, Screen } from '../../../src/components';
import { FormField } from '../../../src/components/form';
import { useGoBack } from '../../../src/components/shell/TopBar';
import { useAnnouncement } from '../../../src/hooks/messages/useAnnouncement';
import { useOnline } from '../../../src/hooks/useOnline';

function Announcement({ form, property, leaseCount }) {
  if (leaseCount === 0) {
    return (
      <EmptyState
        icon="megaphone-outline"
        title="No one to tell yet"
        message={`Once a tenant of ${property.name} accepts your invite, you can write to everyone there at once.`}
      />
    );
  }
  return (
    <>
      <RowCard>
        <Row
          icon="megaphone-outline"
          tone="waiting"
          title={`To everyone at ${property.name}`}
          detail={counted(leaseCount, 'current lease')}
        />
      </RowCard>
      <FormField
        form={form}
        name="text"
        label="Announcement"
        placeholder="For example: The water will be off on Tuesday from 9 to 11."
        hint="Each lease gets it in its own conversation. Tenants don’t see who else got it, or each other’s replies."
        multiline
      />
      <Banner tone="bad" message={form.problem} />
    </>
  );
}

export function AnnouncementScreen({ route: { params } }) {
  const { audience, form } = useAnnouncement(params.propertyId, useGoBack());
  const send = (
    <Button label="Send announcement" busy={form.busy} disabled={!useOnline()} onPress={form.submit} />
  );
  return (
    <Screen
      title="Announcement"
      subtitle={audience.data?.property.name}
      offlineNote="An announcement needs a connection."
      footer={audience.data?.leaseCount > 0 && send}
    >
      <Loaded from={audience} what="this property" rows={1}>
        {(data) => <Announcement form={form} {...data} />}
      </Loaded>
    </Screen>
  );
}
