import { formatDate } from '@doorsill/domain/calendar/format.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { RadioRow, Row, RowCard } from '../../../src/components';
import { FieldFrame } from '../../../src/components/form';

export const InvoiceField = ({ invoices, label, error, hint, whenNone, value, onChange }) => (
  <FieldFrame label={label} error={error} hint={hint}>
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
      {invoices.length === 0 && <Row icon="receipt-outline" tone="soft" title={whenNone} />}
    </RowCard>
  </FieldFrame>
);
