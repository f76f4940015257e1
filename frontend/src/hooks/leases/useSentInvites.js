import { formatInviteCode } from '@doorsill/domain/invites/code.js';
import { invitedAddress, inviteText } from '@doorsill/domain/invites/wording.js';
import { resendInviteInput } from '@doorsill/domain/schemas/invites.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { confirm } from '../../context/dialogs';
import { shareText } from '../../services/shareText';
import { resendInvite, revokeInvite } from '../../stores/leases/commands';
import { inviteById, invitesOfLease } from '../../stores/leases/sources';
import { newId } from '../../utils/newId';
import { useCheckedForm } from '../useCheckedForm';
import { useCopy } from '../useCopy';
import { useLease } from '../useLease';
import { joinRecords, useRecords } from '../useRecords';
import { useTask } from '../useTask';

const REVOKE_QUESTION = {
  title: 'Revoke this invite?',
  message: 'Its link and code stop working. The lease stays, and you can send a new invite.',
  confirmLabel: 'Revoke invite',
  destructive: true,
};

/** A revoked invite stays on show only while it is all that the lease has. */
export const useSentInvites = (lease) =>
  joinRecords([useRecords(invitesOfLease(lease))], (invites) =>
    invites.filter(
      ({ status }) => status === 'pending' || (status === 'revoked' && lease.inviteStatus === 'revoked'),
    ),
  );

export function useInviteWithLease(inviteId) {
  const result = useRecords(inviteById(inviteId));
  return joinRecords([result, useLease(result.data?.leaseId)], (invite, lease) => ({ invite, lease }));
}

export function useInviteActions(invite, lease) {
  const copy = useCopy();
  const copyCode = () => copy(formatInviteCode(invite.code), 'Code copied.');

  const [share] = useTask(async () => {
    const text = inviteText(invite, lease);
    if (!(await shareText(text))) await copy(text, 'Invite copied. Paste it into a message.');
  });

  const [revoke, revoking] = useTask(async () => {
    if (await confirm(REVOKE_QUESTION)) await revokeInvite(invite.id);
  });

  return { copyCode, share, revoke, revoking };
}

/** `[dismiss, busy]` for an invite that has expired. */
export const useDismissal = (invite) => useTask(() => revokeInvite(invite.id));

export function useResendForm(invite) {
  const navigation = useNavigation();
  const [id] = useState(newId);
  return useCheckedForm({
    schema: resendInviteInput,
    defaultValues: { id, replacesId: invite.id, contact: invitedAddress(invite) },
    async onSubmit(input) {
      await resendInvite(input);
      navigation.popTo('Lease', { leaseId: invite.leaseId });
    },
  });
}
