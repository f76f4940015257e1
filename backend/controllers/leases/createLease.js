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
import { enterOutsidePayment } from '../../services/payments/enterOutsidePayment.js';
import { shardOf } from '../../services/sweep.js';
import { openThread } from '../../services/threads.js';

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
function checkSameTerms(saved, terms) {
  if (Object.keys(terms).some((field) => !isDeepStrictEqual(saved[field], terms[field])))
    throw new Refusal(
      'already_saved',
      'This lease was saved before your last edit. Open it from its property.',
    );
}

const depositInHand = ({ id, deposit }, method, today) => ({
  id: `${id}_held`,
  invoiceId: depositInvoiceId(id),
  amountCents: deposit.amountCents,
  method,
  date: today,
  note: 'Received before the lease was saved',
});

export async function createLease(context, input) {
  const { id, unitId, contact, billEarlierDays, depositCents, depositPaidBy, ...chosen } = input;
  const terms = {
    ...chosen,
    deposit: newDeposit(depositCents),
    tenantName: contact ? null : chosen.tenantName,
  };
  const inviteId = `${id}_first`;

  await atomically(context, async (work) => {
    const [saved, place] = await Promise.all([
      work.get(`leases/${id}`),
      readPlace(work, { unitId, landlordId: context.uid }),
    ]);
    if (saved) return checkSameTerms(leaseOfLandlord(saved, context.uid), terms);

    const today = dateAt(context.now, place.property.timeZone);
    checkNewTerm(terms, today);
    // With no invite there is no acceptance for later invoices to wait for.
    const lease = work.create(`leases/${id}`, {
      ...newLease(context, place, terms),
      billingStarted: !contact,
    });
    recordOccupancy(work, place, { after: lease });
    openThread(work, context, lease);
    const posted = postToLedger(work, context, lease, (journal) => {
      for (const invoice of openingInvoices(lease, { today, billEarlierDays })) journal.charge(invoice);
    });
    if (depositCents && depositPaidBy)
      await enterOutsidePayment(work, context, posted, depositInHand(lease, depositPaidBy, today));
    if (contact) await issueInvite(work, context, lease, { id: inviteId, contact });
  });

  return { leaseId: id, ...(contact && (await outcomeOfInvite(context, inviteId))) };
}
