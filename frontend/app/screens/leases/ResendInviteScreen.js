import { INVITE_DAYS } from '@doorsill/domain/invites/validity.js';
import { useInviteWithLease, useResendForm } from '../../../src/hooks/leases/useSentInvites';
import { ContactField } from './fields';
import { FormScreen, WhatHappensNext, WhenLoaded } from './FormScreen';

const TITLE = 'Send a new invite';

function ResendForm({ invite, lease }) {
  const form = useResendForm(invite);
  return (
    <FormScreen title={TITLE} place={lease} form={form} submit={{ label: 'Send invite' }}>
      <ContactField form={form} hint="Keep the same address, or correct it." />
      <WhatHappensNext
        note={`Your tenant gets a new link and code, good for ${INVITE_DAYS} days. The earlier ones no longer work.`}
      />
    </FormScreen>
  );
}

export function ResendInviteScreen({ route }) {
  return (
    <WhenLoaded title={TITLE} from={useInviteWithLease(route.params.inviteId)} what="this invite">
      {(data) => <ResendForm key={data.invite.id} {...data} />}
    </WhenLoaded>
  );
}
