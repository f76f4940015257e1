import { awaitsSettlement } from '@doorsill/domain/leases/deposit.js';
import { rentChangeDates } from '@doorsill/domain/leases/rentChange.js';
import { canCancel } from '@doorsill/domain/leases/term.js';
import { untouchedInvoices } from '@doorsill/domain/leases/voiding.js';
import { useNavigation } from '@react-navigation/native';
import { choose, confirm } from '../../context/dialogs';
import { cancelLease } from '../../stores/leases/commands';
import { useToday } from '../useClock';
import { useTask } from '../useTask';

const CANCEL_QUESTION = {
  title: 'Cancel this lease?',
  message:
    'Its invoices are voided, anything paid is owed back, and the unit is free again. This can’t be undone.',
  confirmLabel: 'Yes, cancel it',
  cancelLabel: 'Keep it',
  destructive: true,
};

async function askAndCancel(lease) {
  if (await confirm(CANCEL_QUESTION)) await cancelLease(lease.id);
}

const always = () => true;
const isActive = (lease) => lease.status === 'active';

/** What a landlord can do to a lease `when(lease, today)`. Each opens a `screen`, or has a `run(lease)`. */
const ACTIONS = [
  {
    look: { label: 'Settle the deposit', detail: 'Itemize what you keep', icon: 'shield-checkmark-outline' },
    when: awaitsSettlement,
    screen: 'SettleDeposit',
  },
  {
    look: { label: 'Record a payment', detail: 'Cash, a check or a transfer', icon: 'cash-outline' },
    when: always,
    screen: 'RecordPayment',
  },
  {
    look: {
      label: 'Add a charge or credit',
      detail: 'Such as water or a repair',
      icon: 'add-circle-outline',
    },
    when: always,
    screen: 'AddCharge',
  },
  {
    look: { label: 'Waive a late fee', detail: 'Paid or not', icon: 'heart-outline' },
    when: (lease) => lease.hadLateFee,
    screen: 'WaiveLateFee',
  },
  {
    look: { label: 'Change the rent', detail: 'From a coming due date', icon: 'trending-up-outline' },
    when: (lease, today) => rentChangeDates(lease, today).length > 0,
    screen: 'ChangeRent',
  },
  {
    look: { label: 'Set the late fee', detail: 'Flat, a percent or none', icon: 'alarm-outline' },
    when: isActive,
    screen: 'LateFee',
  },
  {
    look: { label: 'Payment controls', detail: 'Full payments only, or paused', icon: 'hand-left-outline' },
    when: (lease) => lease.tenantIds.length > 0,
    screen: 'PaymentRule',
  },
  {
    look: {
      label: 'Extend the lease',
      detail: 'To a later date, or month to month',
      icon: 'calendar-outline',
    },
    when: (lease) => Boolean(lease.endDate),
    screen: 'ExtendLease',
  },
  {
    look: { label: 'Void an invoice', detail: 'One that nothing has been paid on', icon: 'ban-outline' },
    when: (lease) => untouchedInvoices(lease).length > 0,
    screen: 'VoidInvoice',
  },
  {
    look: { label: 'End the lease', detail: 'Choose its last day', icon: 'flag-outline', tone: 'bad' },
    when: (lease) => isActive(lease) && lease.endDate !== lease.startDate,
    screen: 'EndLease',
  },
  {
    look: {
      label: 'Cancel the lease',
      detail: 'It was a mistake, or fell through',
      icon: 'close-circle-outline',
      tone: 'bad',
    },
    when: canCancel,
    run: askAndCancel,
  },
];

/** `[open, busy]` for the landlord's menu. */
export function useLeaseMenu(lease) {
  const { navigate } = useNavigation();
  const today = useToday(lease.timeZone);
  const [perform, busy] = useTask(({ screen, run }) =>
    screen ? navigate(screen, { leaseId: lease.id }) : run(lease),
  );

  async function open() {
    const options = ACTIONS.filter(({ when }) => when(lease, today)).map((action) => ({
      ...action.look,
      value: ACTIONS.indexOf(action),
    }));
    const chosen = await choose({ title: 'Manage lease', options });
    if (chosen !== null) await perform(ACTIONS[chosen]);
  }
  return [open, busy];
}
