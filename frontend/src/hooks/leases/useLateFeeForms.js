import { newLateFeeFrom } from '@doorsill/domain/leases/lateFees.js';
import { notVoid } from '@doorsill/domain/leases/voiding.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { setLateFeeInput, waiveLateFeeInput } from '@doorsill/domain/schemas/leases.js';
import { setLateFee, waiveLateFee } from '../../stores/leases/commands';
import { lateFeesOf } from '../../stores/leases/sources';
import { useToday } from '../useClock';
import { joinRecords, useRecords } from '../useRecords';
import { useLeaseForm } from './useLeaseForm';

const USUAL_GRACE_DAYS = 5;

/** A late fee, or none, as its fields hold it. */
export const lateFeeValues = (lateFee) => ({
  kind: lateFee?.kind ?? 'none',
  graceDays: String(lateFee?.graceDays ?? USUAL_GRACE_DAYS),
  amountCents: lateFee?.amountCents ? formatMoney(lateFee.amountCents) : '',
  basisPoints: lateFee?.basisPoints ? String(lateFee.basisPoints / 100) : '',
});

/** `from` is the first due date that a new rule would cover, or null where it covers them all. */
export function useLateFeeForm(lease) {
  const today = useToday(lease.timeZone);
  const form = useLeaseForm(lease, {
    schema: setLateFeeInput,
    defaultValues: { lateFee: lateFeeValues(lease.lateFee) },
    save: setLateFee,
    done: 'The late fee is saved.',
  });
  return { form, from: newLateFeeFrom(lease, today) };
}

const question = () => ({
  title: 'Waive this late fee?',
  message: 'That month gets no other late fee, and this can’t be undone.',
  confirmLabel: 'Yes, waive it',
});

export const useWaiverForm = (lease) => ({
  fees: joinRecords([useRecords(lateFeesOf(lease.id))], (fees) => fees.filter(notVoid)),
  form: useLeaseForm(lease, {
    schema: waiveLateFeeInput,
    defaultValues: { invoiceId: lease.openInvoices.findLast(({ kind }) => kind === 'late_fee')?.id ?? null },
    question,
    save: waiveLateFee,
    done: 'The late fee is waived.',
  }),
});
