import { counted } from '@doorsill/domain/words.js';
import { EmptyState, Row, RowCard, Screen } from '../../../src/components';
import { FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useGoBack } from '../../../src/components/shell/TopBar';
import { WhenLoaded } from '../../../src/components/WhenLoaded';
import { useAnnouncementForm, useAudience } from '../../../src/hooks/messages/useAnnouncement';

const TITLE = 'Announcement';

function NoAudience({ property }) {
  return (
    <Screen title={TITLE} subtitle={property.name}>
      <EmptyState
        icon="megaphone-outline"
        title="No one to tell yet"
        message={`Once a tenant of ${property.name} accepts your invite, you can write to everyone there at once.`}
      />
    </Screen>
  );
}

function AnnouncementForm({ property, leaseCount }) {
  const form = useAnnouncementForm({ property, leaseCount }, useGoBack());
  return (
    <FormScreen title={TITLE} subtitle={property.name} form={form} submit={{ label: 'Send announcement' }}>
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
    </FormScreen>
  );
}

export function AnnouncementScreen({ route: { params } }) {
  return (
    <WhenLoaded title={TITLE} from={useAudience(params.propertyId)} what="this property" rows={1}>
      {(audience) =>
        audience.leaseCount > 0 ? <AnnouncementForm {...audience} /> : <NoAudience {...audience} />
      }
    </WhenLoaded>
  );
}
