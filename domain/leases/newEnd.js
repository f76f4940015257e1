import { earlierOf, laterOf, plusDays } from '../calendar/dates.js';
import { formatDate } from '../calendar/format.js';
import { Journal } from '../ledger/journal.js';
import { lastDueDateBy } from './endDates.js';
import { topUpId } from './lastMonth.js';
import { lateFeeId } from './lateFees.js';
import { rentInvoice, runsUntil } from './rentSchedule.js';
import { notVoid } from './voiding.js';

const outline = ({ id, label, dueDate, amountCents }) => ({ id, label, dueDate, amountCents });
const isAmong = (invoices) => (invoice) => invoices.some(({ id }) => id === invoice.id);
const monthlyRents = (invoices) => invoices.filter(({ kind }) => kind === 'rent');

/** Moving a lease's end to `endDate` can touch only the invoices that fall due after this date. */
export function untouchedUntil(lease, endDate) {
  const earlierEnd = earlierOf(endDate ?? lease.endDate, lease.endDate ?? endDate);
  return plusDays(lastDueDateBy(earlierEnd, lease.dueDay), -1);
}

/**
 * An issued invoice never changes, so a credit or a top-up brings its month to what the lease's dates now make
 * it. `lease.prorations` keeps their sum for each invoice, which is undone where the invoice no longer `stands`.
 */
export function adjustIssuedRent(journal, invoices, stands) {
  for (const invoice of monthlyRents(invoices)) {
    const { lease, today } = journal;
    const wanted = stands(invoice)
      ? rentInvoice(lease, invoice.dueDate).amountCents - invoice.amountCents
      : 0;
    const cents = wanted - (lease.prorations?.[invoice.id] ?? 0);
    if (cents === 0) continue;

    const month = formatDate(invoice.dueDate, 'month');
    const days = `${month} rent for ${cents < 0 ? 'unused' : 'added'} days`;
    const label = stands(invoice) ? days : `${month} proration undone`;
    journal.changeLease({ prorations: { ...lease.prorations, [invoice.id]: wanted } });
    if (cents < 0) journal.credit({ label, amountCents: -cents, targetInvoiceId: invoice.id });
    else
      journal.charge({
        id: topUpId(invoice.id, lease.entryCount),
        kind: 'part_month',
        label,
        dueDate: laterOf(invoice.dueDate, today),
        amountCents: cents,
      });
  }
}

/** Posts what follows from the end that the journal's lease has just been given. See `untouchedUntil`. */
export function postNewEnd(journal, invoices) {
  const { lease } = journal;
  const isWithin = ({ dueDate }) => runsUntil(lease, dueDate);
  const cutOff = monthlyRents(invoices).filter((invoice) => notVoid(invoice) && !isWithin(invoice));
  const theirFees = invoices.filter(
    (fee) => notVoid(fee) && cutOff.some(({ id }) => lateFeeId(id) === fee.id),
  );
  const owedAgain = invoices.filter(isAmong(lease.voidedByEnd)).filter(isWithin);

  // Listed so that an extension can tell them from invoices that were voided by hand, which stay void.
  const stillVoid = lease.voidedByEnd.filter((invoice) => !isWithin(invoice));
  journal.changeLease({ voidedByEnd: [...cutOff.map(outline), ...stillVoid] });

  for (const invoice of [...cutOff, ...theirFees])
    journal.voidInvoice(invoice, { note: 'Due after the lease’s end' });
  for (const invoice of owedAgain) journal.reinstateInvoice(invoice, { note: 'The lease was extended' });
  adjustIssuedRent(
    journal,
    invoices,
    (rent) => isWithin(rent) && (notVoid(rent) || owedAgain.includes(rent)),
  );
  journal.issueRent();
}

/** The `entries` that giving a lease these `fields` would post, and the lease `after` them. Nothing is stored. */
export function previewNewEnd(lease, fields, invoices, today) {
  const journal = new Journal({ ...lease, ...fields }, today);
  postNewEnd(journal, invoices);
  const { entries, leaseChanges } = journal.close();
  return { entries, after: { ...lease, ...fields, ...leaseChanges } };
}
