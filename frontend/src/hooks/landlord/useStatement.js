import { isPeriod } from '@doorsill/domain/statements/periods.js';
import { lastRevision, statementEntries, statementTotals } from '../../stores/landlord/sources';
import { joinRecords, useRecords } from '../useRecords';
import { useBooks } from './useBooks';

/** A statement's `totals` and its `entries`, newest first. Without a period it is this month's. */
export function useStatement({ propertyId, period } = {}) {
  const { landlordId, month, revision } = useBooks();
  const scope = { landlordId, propertyId, period: isPeriod(period) ? period : month };
  const totals = useRecords(statementTotals(scope), revision);
  const revised = useRecords(lastRevision(scope));
  const entries = joinRecords([useRecords(statementEntries(scope)), totals, revised], (list) => list);
  return {
    scope,
    thisMonth: month,
    entries,
    totals: entries.data && totals.data,
    revisedOn: revised.data?.[0]?.revisedOn,
  };
}
