import { standingOf } from '@doorsill/domain/ledger/standing.js';
import { useNavigation } from '@react-navigation/native';
import { Avatar, LinkButton, Loaded, Row, RowCard } from '../../../src/components';
import { useSentInvites } from '../../../src/hooks/leases/useSentInvites';
import { useToday } from '../../../src/hooks/useClock';
import { useUid } from '../../../src/hooks/useSession';
import { RemindButton } from '../notices/RemindButton';
import { InviteCard } from './InviteCard';

function Invites({ lease }) {
  return (
    <Loaded from={useSentInvites(lease)} what="the invite" rows={2}>
      {(invites) => invites.map((invite) => <InviteCard key={invite.id} invite={invite} lease={lease} />)}
    </Loaded>
  );
}

/** The other members of the lease and, for its landlord, whoever has yet to accept. */
export function LeasePeople({ lease }) {
  const { navigate } = useNavigation();
  const uid = useUid();
  const today = useToday(lease.timeZone);
  if (lease.tenantIds.length === 0) return lease.status === 'active' && <Invites lease={lease} />;

  const canRemind = uid === lease.landlordId && standingOf(lease, today).state === 'late';
  const message = (
    <LinkButton
      label="Message"
      icon="chatbubble-outline"
      onPress={() => navigate('Thread', { leaseId: lease.id })}
    />
  );
  return (
    <RowCard>
      {lease.memberIds
        .filter((id) => id !== uid)
        .map((id, index) => (
          <Row
            key={id}
            leading={<Avatar name={lease.names[id]} />}
            title={lease.names[id]}
            lines={3}
            detail={id === lease.landlordId ? 'Landlord' : 'Tenant · invite accepted'}
            trailing={index === 0 && message}
          />
        ))}
      {canRemind && <RemindButton lease={lease} />}
    </RowCard>
  );
}
