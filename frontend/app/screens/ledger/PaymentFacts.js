import { formatMoment } from '@doorsill/domain/calendar/format.js';
import { payerName } from '@doorsill/domain/ledger/payer.js';
import { Fact, RowCard } from '../../../src/components';

/** Says which payment a form is about. */
export const PaymentFacts = ({ payment, lease }) => (
  <RowCard>
    <Fact label="From" value={payerName(lease, payment.tenantId)} />
    <Fact
      label={`${payment.methodLabel ?? 'Payment'} on ${formatMoment(payment.settledAt, 'medium', payment.timeZone)}`}
      cents={payment.amountCents}
    />
    {payment.refundedCents > 0 && <Fact label="Refunded so far" cents={-payment.refundedCents} />}
  </RowCard>
);
