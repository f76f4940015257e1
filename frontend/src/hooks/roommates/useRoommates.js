import { sentByCents } from '@doorsill/domain/ledger/contributions.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { addInviteInput } from '@doorsill/domain/schemas/invites.js';
import { useNavigation } from '@react-navigation/native';
import { confirm } from '../../context/dialogs';
import { toast } from '../../context/toast';
import { removeTenant } from '../../stores/roommates/commands';
import { useCheckedForm } from '../useCheckedForm';
import { useCreatingCall } from '../useCreatingCall';
import { useTask } from '../useTask';

const inviteFields = addInviteInput.omit({ id: true });

export function useInviteForm({ id: leaseId }) {
  const navigation = useNavigation();
  const send = useCreatingCall('invites.add');
  return useCheckedForm({
    schema: inviteFields,
    defaultValues: { leaseId, contact: '' },
    async onSubmit({ contact }) {
      await send({ leaseId, contact: contact.address });
      navigation.popTo('Lease', { leaseId });
    },
  });
}

function removalQuestion(lease, tenantId) {
  const sentCents = sentByCents(lease, tenantId);
  const sentences = [
    'Their autopay and their access to this lease end now, and they keep their own receipts.',
    sentCents > 0 && `The ${formatMoney(sentCents)} that they have sent won’t be stopped.`,
    'The balance stays as it is.',
    lease.status === 'active' && 'Rent is billed until you end the lease.',
  ];
  return {
    title: `Remove ${lease.names[tenantId]}?`,
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Remove tenant',
    cancelLabel: 'Keep them',
    destructive: true,
  };
}

/** `[remove, busy]`. It asks first. */
export const useTenantRemoval = (lease, tenantId) =>
  useTask(async () => {
    if (!(await confirm(removalQuestion(lease, tenantId)))) return;
    await removeTenant(lease.id, tenantId);
    toast(`${lease.names[tenantId]} was removed, and has been told.`);
  });
