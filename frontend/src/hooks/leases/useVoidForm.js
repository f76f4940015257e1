import { untouchedInvoices } from '@doorsill/domain/leases/voiding.js';
import { voidInvoiceInput } from '@doorsill/domain/schemas/leases.js';
import { voidInvoice } from '../../stores/leases/commands';
import { useLeaseForm } from './useLeaseForm';

const question = () => ({
  title: 'Void this invoice?',
  message: 'It won’t be billed again, and this can’t be undone.',
  confirmLabel: 'Yes, void it',
});

export function useVoidForm(lease) {
  const invoices = untouchedInvoices(lease);
  const form = useLeaseForm(lease, {
    schema: voidInvoiceInput,
    defaultValues: { invoiceId: invoices.length === 1 ? invoices[0].id : null, reason: '' },
    question,
    save: voidInvoice,
    done: 'The invoice is void.',
  });
  return { form, invoices };
}
