/** Each lease has one conversation, made with the lease. */
export function openThread(work, context, lease) {
  work.create(`threads/${lease.id}`, {
    leaseId: lease.id,
    landlordId: lease.landlordId,
    lastMessage: null,
    updatedAt: context.now,
  });
}
