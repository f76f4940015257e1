import { typedTerms } from '@doorsill/domain/documents/search.js';
import { useEffect, useState } from 'react';
import { landlordShelf, leaseShelf } from '../../stores/documents/sources';
import { useOutbox } from '../outbox/useOutbox';
import { useCurrentLease } from '../useLease';
import { joinRecords } from '../useRecords';
import { useRole, useUid } from '../useSession';
import { useDocumentGroup } from './useDocumentGroup';

const TYPING_PAUSE_MS = 250;

function useTermsAfterPause(search) {
  const [settled, setSettled] = useState(search);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(search), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search]);
  return typedTerms(search && settled);
}

/** The uploads still in the outbox, for one lease or for all, as rows that have an `upload`. */
function useWaitingRows(leaseId, listed = []) {
  return useOutbox('upload')
    .filter((item) => (!leaseId || item.leaseId === leaseId) && !listed.some(({ id }) => id === item.id))
    .map((upload) => ({ id: upload.id, upload }));
}

function useShelf(shelf, { leaseId, groups, whole, terms }) {
  const on = (group) => (groups.includes(group) ? shelf : null);
  const results = {
    lease: useDocumentGroup(on('lease'), 'lease', { whole, terms }),
    invoice: useDocumentGroup(on('invoice'), 'invoice', { whole, terms }),
    statement: useDocumentGroup(on('statement'), 'statement', { whole, terms }),
    other: useDocumentGroup(on('other'), 'other', { whole, terms }),
  };
  const joined = joinRecords(Object.values(results), (...lists) => lists.flat());
  const waiting = useWaitingRows(leaseId, joined.data);
  const withMore = groups.filter((group) => results[group].hasMore);

  return {
    ...joined,
    data: joined.data && [...waiting, ...joined.data],
    withMore,
    hasMore: whole && withMore.length > 0,
    loadMore: () => withMore.forEach((group) => results[group].loadMore()),
  };
}

/**
 * The documents of the role in view: a tenant's current lease, or a landlord's properties. `withMore` names the
 * groups that go on beyond their rows.
 */
export function useDocuments({ groups, whole = false, propertyId, search = '' }) {
  const uid = useUid();
  const isLandlord = useRole() === 'landlord';
  const lease = useCurrentLease();
  const leaseId = lease.data?.id;
  const shelf = isLandlord ? landlordShelf(uid, propertyId) : leaseId && leaseShelf(leaseId, uid);
  const documents = useShelf(shelf, { leaseId, groups, whole, terms: useTermsAfterPause(search) });

  // Until a tenant's lease is known, having no shelf does not mean having no documents.
  return isLandlord ? documents : joinRecords([documents, lease], (rows) => rows);
}

/** The papers of one lease, other than its invoices. `showMore()` lengthens the list. */
export function useLeaseDocuments(leaseId) {
  const [whole, setWhole] = useState(false);
  const documents = useShelf(leaseShelf(leaseId, useUid()), { leaseId, groups: ['lease', 'other'], whole });
  return { ...documents, showMore: whole ? documents.loadMore : () => setWhole(true) };
}
