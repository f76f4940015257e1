import { isDeepStrictEqual } from 'node:util';
import { dateAt } from '@doorsill/domain/calendar/format.js';
import { depositInvoiceId, newDeposit } from '@doorsill/domain/leases/deposit.js';
import { openingInvoices } from '@doorsill/domain/leases/openingInvoices.js';
import { checkNewTerm } from '@doorsill/domain/leases/term.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { atomically } from '../../services/atomic.js';
import { issueInvite, outcomeOfInvite } from '../../services/invites/issueInvite.js';
import { leaseOfLandlord } from '../../services/leaseAccess.js';
import { endMomentOf, readPlace, recordOccupancy } from '../../services/leases/occupancy.js';
import { postToLedger } from '../../services/ledger/postToLedger.js';
import { shardOf } from '../../services/sweep.js';
import { openThread } from '../../services/threads.js';
import { recordPayment } from '../ledger/recordPayment.js';

const newLease = ({ uid, user, now }, { unit, property }, terms) => ({
  landlordId: uid,
  propertyId: property.id,
  unitId: unit.id,
  propertyName: property.name,
  propertyType: property.type,
  addressText: property.addressText,
  unitLabel: unit.label,
  timeZone: property.timeZone,

  tenantId: null,
  tenantIds: [],
  memberIds: [uid],
  names: { [uid]: user.displayName },
  inviteStatus: null,
  inviteCode: null,

  ...terms,
  currency: 'USD',
  rentChanges: [],
  leasePdfKey: null,
  status: 'active',
  lateFeeFrom: null,
  paymentRule: null,
  endsAt: endMomentOf({ ...terms, timeZone: property.timeZone }),
  voidedByEnd: [],
  cancelledAt: null,
  createdAt: now,
  shard: shardOf(uid),
});

/** After a lost reply the form may have been edited, and "saved" would then be untrue of what it shows. */
function checkSameTerms(saved, terms, contact) {
  const isInvitedAlike = Boolean(saved.inviteStatus) === Boolean(contact);
  if (!isInvitedAlike || Object.keys(terms).some((field) => !isDeepStrictEqual(saved[field], terms[field])))
    throw new Refusal(
      'already_saved',
      'This lease was saved before your last edit. Open it from its property.',
    );
}

/** Its id follows from the lease's, so saving again finishes what a failure cut short and repeats nothing. */
const recordDeposit = (context, { id, deposit, createdAt, timeZone }, method) =>
  recordPayment(context, {
    id: `${id}_held`,
    leaseId: id,
    invoiceId: depositInvoiceId(id),
    amountCents: deposit.amountCents,
    method,
    date: dateAt(createdAt, timeZone),
    note: 'Received before the lease was saved',
  });

export async function createLease(context, input) {
  const { id, unitId, contact, billEarlierDays, depositCents, depositPaidBy, ...chosen } = input;
  const terms = { ...chosen, deposit: newDeposit(depositCents) };
  const inviteId = `${id}_first`;

  const created = await atomically(context, async (work) => {
    const [saved, place] = await Promise.all([
      work.get(`leases/${id}`),
      readPlace(work, { unitId, landlordId: context.uid }),
    ]);
    if (saved) {
      checkSameTerms(leaseOfLandlord(saved, context.uid), terms, contact);
      return saved;
    }

    const today = dateAt(context.now, place.property.timeZone);
    checkNewTerm(terms, today);
    // With no invite there is no acceptance for later invoices to wait for.
    const lease = work.create(`leases/${id}`, {
      ...newLease(context, place, terms),
      billingStarted: !contact,
    });
    recordOccupancy(work, place, { after: lease });
    openThread(work, context, lease);
    postToLedger(work, context, lease, (journal) => {
      for (const invoice of openingInvoices(lease, { today, billEarlierDays })) journal.charge(invoice);
    });
    if (contact) await issueInvite(work, context, lease, { id: inviteId, contact });
    return lease;
  });

  if (depositCents && depositPaidBy) await recordDeposit(context, created, depositPaidBy);
  return { leaseId: id, ...(contact && (await outcomeOfInvite(context, inviteId))) };
}
