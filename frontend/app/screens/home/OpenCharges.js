import { formatDate } from '@doorsill/domain/calendar/format.js';
import { isRent, unpaidCents } from '@doorsill/domain/ledger/invoices.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { useNavigation } from '@react-navigation/native';
import { Row, RowCard, Section } from '../../../src/components';

function describe(invoice) {
  const amount = `${formatMoney(unpaidCents(invoice))}${invoice.paidCents > 0 ? ' left' : ''}`;
  return `${amount} · due ${formatDate(invoice.dueDate)}`;
}

export function OpenCharges({ lease }) {
  const { navigate } = useNavigation();
  if (lease.openInvoices.length === 0) return null;
  return (
    <Section label="Open charges">
      <RowCard>
        {lease.openInvoices.map((invoice) => (
          <Row
            key={invoice.id}
            icon={isRent(invoice) ? 'receipt-outline' : 'pricetag-outline'}
            tone="waiting"
            title={invoice.label}
            detail={describe(invoice)}
            onPress={() => navigate('Invoice', { invoiceId: invoice.id })}
          />
        ))}
      </RowCard>
    </Section>
  );
}
