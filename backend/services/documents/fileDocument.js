/** Lists a paper that the app draws from `source`. With `ownerId` it is that user's alone; otherwise the lease's. */
export function fileDocument(work, context, { id, kind, title, source, lease, ownerId }) {
  work.create(`documents/${id}`, {
    kind,
    title,
    source,
    fileKey: null,
    scopeId: ownerId ?? lease.id,
    landlordId: ownerId ? null : lease.landlordId,
    leaseId: lease.id,
    propertyId: lease.propertyId,
    createdAt: context.now,
  });
}

export function fileInvoice(work, context, lease, invoice) {
  const source = { type: 'invoice', invoiceId: invoice.id };
  fileDocument(work, context, {
    id: `invoice_${invoice.id}`,
    kind: 'invoice',
    title: invoice.label,
    source,
    lease,
  });
}
