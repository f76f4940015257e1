import { ALL_PROPERTIES, statementFilters, statementLine } from '@doorsill/domain/statements/statement.js';
import { FieldPath } from 'firebase-admin/firestore';
import { propertyOfLandlord } from '../../services/properties/ownership.js';
import { queryRecords, readRecord, readRecords } from '../../services/records.js';

const PAGE_SIZE = 1000;

async function headOf(context, entries, propertyId) {
  const [property, counted] = await Promise.all([
    propertyId && readRecord(context, `properties/${propertyId}`),
    entries.count().get(),
  ]);
  if (propertyId) propertyOfLandlord(property, context.uid);
  return {
    ownerName: context.user.displayName,
    propertyName: property?.name ?? ALL_PROPERTIES,
    addressText: property?.addressText ?? null,
    lineCount: counted.data().count,
  };
}

async function leasesOf(context, entries) {
  const paths = [...new Set(entries.map(({ leaseId }) => `leases/${leaseId}`))];
  return new Map((await readRecords(context, paths)).map((lease) => [lease.id, lease]));
}

/** One page of a statement, oldest first. The first has the `head`, and `next` is the following page's `after`. */
export async function listLines(context, { propertyId, period, after }) {
  const all = statementFilters({ landlordId: context.uid, propertyId, period })
    .reduce((query, filter) => query.where(...filter), context.db.collection('ledger'))
    .orderBy('date')
    .orderBy('createdAt')
    .orderBy(FieldPath.documentId());

  const [head, entries] = await Promise.all([
    after ? null : headOf(context, all, propertyId),
    queryRecords((after ? all.startAfter(...after) : all).limit(PAGE_SIZE)),
  ]);
  const leases = await leasesOf(context, entries);
  const last = entries[PAGE_SIZE - 1];
  return {
    head,
    lines: entries.map((entry) => statementLine(entry, leases.get(entry.leaseId))),
    next: last ? [last.date, last.createdAt, last.id] : null,
  };
}
