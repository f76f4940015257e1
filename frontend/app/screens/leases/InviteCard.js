import { formatMoment } from '@doorsill/domain/calendar/format.js';
import { formatInviteCode } from '@doorsill/domain/invites/code.js';
import { inviteState, isUsable } from '@doorsill/domain/invites/validity.js';
import { invitedAddress } from '@doorsill/domain/invites/wording.js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, Card, IconButton, Row, Text } from '../../../src/components';
import { RADIUS } from '../../../src/config/theme';
import { makeStyles } from '../../../src/context/theme';
import { useDismissal, useInviteActions } from '../../../src/hooks/leases/useSentInvites';
import { useNow } from '../../../src/hooks/useClock';
import { useOnline } from '../../../src/hooks/useOnline';

const LOOKS = {
  sending: () => ({
    icon: 'sync-outline',
    tone: 'underWay',
    title: 'Sending the invite',
    note: 'This takes a moment.',
  }),
  sent: (expiry) => ({
    icon: 'mail-outline',
    tone: 'waiting',
    title: 'Invite sent',
    note: `Not accepted yet · good until ${expiry}`,
  }),
  failed: () => ({
    icon: 'alert-circle-outline',
    tone: 'bad',
    title: 'Invite not sent',
    note: 'The code works. Share it, or send it again.',
  }),
  expired: (expiry) => ({
    icon: 'time-outline',
    tone: 'bad',
    title: 'Invite expired',
    note: `It wasn’t accepted by ${expiry}.`,
  }),
  revoked: () => ({
    icon: 'ban-outline',
    tone: 'soft',
    title: 'Invite revoked',
    note: 'Its link and code no longer work.',
  }),
};

function LiveInvite({ invite, lease, resend }) {
  const styles = useStyles();
  const online = useOnline();
  const { copyCode, share, revoke, revoking } = useInviteActions(invite, lease);
  return (
    <>
      <View style={styles.codeBox}>
        <Text variant="button" selectable style={styles.code}>
          {formatInviteCode(invite.code)}
        </Text>
        <IconButton label="Copy the code" icon="copy-outline" onPress={copyCode} />
      </View>
      <View style={styles.actions}>
        <Button kind="plain" label="Share" icon="share-outline" onPress={share} style={styles.action} />
        <Button
          kind="plain"
          label="Resend"
          icon="refresh"
          disabled={!online}
          onPress={resend}
          style={styles.action}
        />
        <Button
          kind="plain"
          label="Revoke"
          icon="ban-outline"
          disabled={!online}
          busy={revoking}
          onPress={revoke}
          style={styles.action}
        />
      </View>
    </>
  );
}

function DeadInvite({ invite, lease, resend }) {
  const online = useOnline();
  const [dismiss, dismissing] = useDismissal(invite);
  const isForRoommate = lease.tenantIds.length > 0;
  return (
    <>
      <Button
        kind={isForRoommate ? 'outline' : 'action'}
        label="Send a new invite"
        disabled={!online}
        onPress={resend}
      />
      {isForRoommate && (
        <Button kind="plain" label="Dismiss" disabled={!online} busy={dismissing} onPress={dismiss} />
      )}
    </>
  );
}

export function InviteCard({ invite, lease }) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const now = useNow();
  const { note, ...look } = LOOKS[inviteState(invite, now)](
    formatMoment(invite.expiresAt, 'short', lease.timeZone),
  );
  const resend = () => navigate('ResendInvite', { inviteId: invite.id });

  return (
    <Card>
      <View style={styles.heading}>
        <Row {...look} detail={invitedAddress(invite)}>
          <Text variant="caption">{note}</Text>
        </Row>
      </View>
      {isUsable(invite, now) ? (
        <LiveInvite invite={invite} lease={lease} resend={resend} />
      ) : (
        <DeadInvite invite={invite} lease={lease} resend={resend} />
      )}
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  heading: { marginVertical: -11 },
  codeBox: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    padding: 4,
    borderRadius: RADIUS.field,
    backgroundColor: palette.inset,
  },
  code: { flex: 1, letterSpacing: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8, marginTop: -4, marginBottom: -8 },
  action: { flexGrow: 1, gap: 5, paddingHorizontal: 2 },
}));
