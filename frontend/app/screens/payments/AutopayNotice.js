import { nextCharges, willRun } from '@doorsill/domain/autopay/charges.js';
import { formatDate } from '@doorsill/domain/calendar/format.js';
import { oldestUncovered } from '@doorsill/domain/ledger/invoices.js';
import { Banner } from '../../../src/components';
import { useAutopay } from '../../../src/hooks/autopay/useAutopay';

/** Whether this payment is for the rent in `charge`. With nothing owed, it is a payment ahead on the next rent. */
function isFor(charge, lease, invoiceId) {
  if (!oldestUncovered(lease)) return true;
  return invoiceId
    ? invoiceId === charge.invoiceId
    : lease.openInvoices.some(({ id }) => id === charge.invoiceId);
}

export function AutopayNotice({ form: { lease, invoiceId, today } }) {
  const { data: autopay } = useAutopay(lease.id);
  const [next] = autopay?.enabled ? nextCharges(lease, autopay, today) : [];
  if (!next || !willRun(next) || !isFor(next, lease, invoiceId)) return null;

  const what = autopay.shareCents ? `your share of ${next.label}` : next.label;
  const when = next.runDate === today ? 'today' : `on ${formatDate(next.runDate)}`;
  return (
    <Banner
      icon="repeat"
      title={`Autopay will pay ${what} ${when}.`}
      message="Whatever you pay toward it now won’t be charged again."
    />
  );
}
