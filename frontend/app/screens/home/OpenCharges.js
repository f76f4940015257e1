import { isRent, uncoveredCents } from '@doorsill/domain/ledger/invoices.js';
import { useNavigation } from '@react-navigation/native';
import { Row, RowCard, Section } from '../../../src/components';
import { describeOpenCharge } from './chargeWords';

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
            tone={uncoveredCents(invoice) > 0 ? 'waiting' : 'underWay'}
            title={invoice.label}
            detail={describeOpenCharge(invoice)}
            onPress={() => navigate('Invoice', { invoiceId: invoice.id })}
          />
        ))}
      </RowCard>
    </Section>
  );
}
