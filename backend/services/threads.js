/** Each lease has one conversation, made with the lease. */
export function openThread(work, context, lease) {
  work.create(`threads/${lease.id}`, {
    leaseId: lease.id,
    landlordId: lease.landlordId,
    propertyId: lease.propertyId,
    lastMessage: null,
    unread: {},
    unreadBy: [],
    notifiedAt: {},
    updatedAt: context.now,
  });
}
