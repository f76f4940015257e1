import { formatDate } from '@doorsill/domain/calendar/format.js';
import { searchTermsOf } from '@doorsill/domain/documents/search.js';
import { placeOf } from '@doorsill/domain/words.js';

/** A title with the terms that find it. `keywords` are the other words that the document answers to. */
export const titled = (title, keywords) => ({ title, searchTerms: searchTermsOf([title, keywords]) });

/**
 * Lists a document. The app draws one that has a `source`; an uploaded one has a `fileKey` instead.
 * It belongs to the members of `lease`, or to `ownerId` alone. A landlord's own paper has no lease, and
 * names its `property` unless it covers them all.
 */
export function fileDocument(
  work,
  context,
  { id, kind, title, source = null, lease, property, ownerId, about = '', ...upload },
) {
  const keywords = [kind === 'other' ? '' : kind, lease ? placeOf(lease) : property?.name, about].join(' ');
  const leaseLandlordId = ownerId ? null : lease.landlordId;
  return work.create(`documents/${id}`, {
    ...titled(title, keywords),
    kind,
    group: source?.type === 'authorization' ? 'lease' : kind,
    keywords,
    source,
    fileKey: null,
    sizeBytes: null,
    uploaderId: null,
    inForce: false,
    ...upload,
    scopeId: ownerId ?? lease.id,
    landlordId: lease ? leaseLandlordId : ownerId,
    leaseId: lease?.id ?? null,
    propertyId: lease?.propertyId ?? property?.id ?? null,
    createdAt: context.now,
  });
}

export function fileInvoice(work, context, lease, invoice) {
  fileDocument(work, context, {
    id: `invoice_${invoice.id}`,
    kind: 'invoice',
    title: invoice.kind === 'rent' ? formatDate(invoice.dueDate, 'monthAndYear') : invoice.label,
    about: `${invoice.label} ${formatDate(invoice.dueDate, 'monthAndYear')}`,
    source: { type: 'invoice', invoiceId: invoice.id },
    lease,
  });
}
