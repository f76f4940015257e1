import { FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useVoidForm } from '../../../src/hooks/leases/useVoidForm';
import { InvoiceField } from './InvoiceField';
import { leaseFormScreen } from './leaseFormScreen';

function VoidInvoiceForm({ bar, lease }) {
  const { form, invoices } = useVoidForm(lease);
  return (
    <FormScreen {...bar} form={form} submit={{ label: 'Void invoice', kind: 'danger' }}>
      <FormField
        form={form}
        name="invoiceId"
        as={InvoiceField}
        label="Invoice"
        invoices={invoices}
        hint="Only an invoice with nothing paid or on its way can be voided."
        whenNone="There is none to void"
      />
      <FormField
        form={form}
        name="reason"
        label="Reason"
        placeholder="Such as a rent-free month"
        hint="Your tenant sees this, and it stays in the ledger."
        multiline
      />
    </FormScreen>
  );
}

export const VoidInvoiceScreen = leaseFormScreen('Void an invoice', VoidInvoiceForm);
