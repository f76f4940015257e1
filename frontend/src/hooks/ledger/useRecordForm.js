import { allocate } from '@doorsill/domain/ledger/allocate.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { receivedBetween } from '@doorsill/domain/payments/recorded.js';
import { recordPaymentForm } from '@doorsill/domain/schemas/ledger.js';
import { useLeaseForm } from '../leases/useLeaseForm';
import { useToday } from '../useClock';
import { useCreatingCall } from '../useCreatingCall';

const whereItGoes = ({ openInvoices }, { amountCents, invoiceId, date }) =>
  allocate(openInvoices, { amountCents, targetInvoiceId: invoiceId, asOf: date });

/** `plan` says what the payment would pay, once the form is valid. */
export function useRecordForm(lease) {
  const today = useToday(lease.timeZone);
  const form = useLeaseForm(lease, {
    schema: recordPaymentForm,
    defaultValues: {
      amountCents: lease.payableCents > 0 ? formatMoney(lease.payableCents) : '',
      method: 'check',
      date: today,
      payerId: null,
      invoiceId: null,
      note: '',
    },
    save: useCreatingCall('ledger.recordPayment'),
    done: 'The payment is recorded.',
  });
  return { form, dates: receivedBetween(lease, today), plan: form.input && whereItGoes(lease, form.input) };
}
