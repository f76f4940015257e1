import { formatDate } from '@doorsill/domain/calendar/format.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { RadioRow, Row, RowCard } from '../../../src/components';
import { FieldFrame, FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useVoidForm } from '../../../src/hooks/leases/useVoidForm';
import { leaseFormScreen } from './leaseFormScreen';

const InvoiceField = ({ invoices, label, error, value, onChange }) => (
  <FieldFrame
    label={label}
    error={error}
    hint="Only an invoice with nothing paid or on its way can be voided."
  >
    <RowCard role="radiogroup" aria-label={label}>
      {invoices.map((invoice) => (
        <RadioRow
          key={invoice.id}
          icon="receipt-outline"
          title={invoice.label}
          detail={`${formatMoney(invoice.amountCents)} · due ${formatDate(invoice.dueDate, 'medium')}`}
          chosen={invoice.id === value}
          onPress={() => onChange(invoice.id)}
        />
      ))}
      {invoices.length === 0 && <Row icon="receipt-outline" tone="soft" title="There is none to void" />}
    </RowCard>
  </FieldFrame>
);

function VoidInvoiceForm({ bar, lease }) {
  const { form, invoices } = useVoidForm(lease);
  return (
    <FormScreen {...bar} form={form} submit={{ label: 'Void invoice', kind: 'danger' }}>
      <FormField form={form} name="invoiceId" as={InvoiceField} label="Invoice" invoices={invoices} />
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
