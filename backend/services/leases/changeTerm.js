import { dateAt } from '@doorsill/domain/calendar/format.js';
import { runsUntil } from '@doorsill/domain/leases/rentSchedule.js';
import { revokePendingInvites } from '../invites/inviteState.js';
import { postToLedger } from '../ledger/postToLedger.js';
import { endMomentOf, readPlace, recordOccupancy } from './occupancy.js';

/**
 * Gives a lease new `fields` and brings all that follows from its dates into line: its status, its unit and
 * its invites. `record(journal)` posts what the change means in money. Returns the lease as it will be stored.
 */
export async function changeTerm(work, context, lease, fields = {}, record) {
  const dated = { ...lease, ...fields };
  const isLive = !dated.cancelledAt && runsUntil(dated, dateAt(context.now, lease.timeZone));
  const state = isLive ? { status: 'active', endsAt: endMomentOf(dated) } : { status: 'ended', endsAt: null };

  recordOccupancy(work, await readPlace(work, lease), { before: lease, after: { ...dated, ...state } });
  if (!isLive) await revokePendingInvites(work, context, lease);
  return postToLedger(work, context, lease, (journal) => {
    journal.changeLease({ ...fields, ...state });
    record?.(journal);
  });
}

/** A lease's invoices that fall due after `date`, oldest first. With no date, all of them. */
export function invoicesDueAfter(work, { db }, lease, date = '') {
  const later = db.collection('invoices').where('leaseId', '==', lease.id).where('dueDate', '>', date);
  return work.query(later.orderBy('dueDate'));
}
