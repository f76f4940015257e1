import { dateAt } from '@doorsill/domain/calendar/format.js';
import { comingRentChanges } from '@doorsill/domain/leases/rentChange.js';
import { proratedLastMonth, rentOn, rentToIssue } from '@doorsill/domain/leases/rentSchedule.js';
import { unpaidCents } from '@doorsill/domain/ledger/invoices.js';
import { lookUpInvite } from '../../services/invites/lookUpInvite.js';

const line = ({ label, dueDate }, amountCents) => ({ label, dueDate, amountCents });

/** What the holder of a code is asked to agree to. Anyone may hold one, so it has no ids or contact details. */
export async function previewInvite(context, { code }) {
  const { invite, lease } = await lookUpInvite(context, code);
  const { propertyName, propertyType, addressText, unitLabel, timeZone, dueDay, startDate, endDate } = lease;
  const today = dateAt(context.now, timeZone);

  return {
    landlordName: lease.names[lease.landlordId],
    isOwn: context.pastSecondFactor && context.uid === lease.landlordId,
    channel: invite.channel,
    expiresAt: invite.expiresAt,
    propertyName,
    propertyType,
    addressText,
    unitLabel,
    timeZone,
    dueDay,
    startDate,
    endDate,
    rentCents: rentOn(lease, today),
    rentChanges: comingRentChanges(lease, today),
    lastMonth: lease.prorateLastMonth ? proratedLastMonth(lease) : null,
    depositCents: lease.deposit?.amountCents ?? null,
    lateFee: lease.lateFee ?? null,
    lateFeeFrom: lease.lateFeeFrom ?? null,
    invoices: [
      ...lease.openInvoices.map((invoice) => line(invoice, unpaidCents(invoice))),
      ...rentToIssue(lease, today).map((invoice) => line(invoice, invoice.amountCents)),
    ],
  };
}
