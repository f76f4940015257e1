import { statementFilters, statementLine } from '@doorsill/domain/statements/statement.js';
import { FieldPath } from 'firebase-admin/firestore';
import { queryRecords, readRecords } from '../../services/records.js';

const PAGE_SIZE = 1000;

async function leasesOf(context, entries) {
  const paths = [...new Set(entries.map(({ leaseId }) => `leases/${leaseId}`))];
  return new Map((await readRecords(context, paths)).map((lease) => [lease.id, lease]));
}

/** One page of a statement, oldest first. `next` is the following page's `after`. The first page has the `count`. */
export async function listLines(context, { after, ...scope }) {
  const all = statementFilters({ ...scope, landlordId: context.uid })
    .reduce((query, filter) => query.where(...filter), context.db.collection('ledger'))
    .orderBy('date')
    .orderBy('createdAt')
    .orderBy(FieldPath.documentId());

  const [entries, counted] = await Promise.all([
    queryRecords((after ? all.startAfter(...after) : all).limit(PAGE_SIZE)),
    after ? null : all.count().get(),
  ]);
  const leases = await leasesOf(context, entries);
  const last = entries[PAGE_SIZE - 1];
  return {
    lines: entries.map((entry) => statementLine(entry, leases.get(entry.leaseId))),
    count: counted?.data().count ?? null,
    next: last ? [last.date, last.createdAt, last.id] : null,
  };
}
