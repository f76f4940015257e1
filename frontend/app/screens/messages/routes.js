export default {
  Thread: { path: 'messages/:leaseId' },
  Announcement: { path: 'announce/:propertyId' },
};
