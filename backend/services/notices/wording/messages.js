import { previewOf } from '@doorsill/domain/messages/summary.js';

const inThread = (titleOf) => (facts) => ({
  topic: 'messages',
  role: facts.role,
  title: titleOf(facts),
  body: previewOf(facts.message),
  link: { screen: 'Thread', params: { leaseId: facts.lease.id } },
});

export default {
  message: inThread(({ name }) => `Message from ${name}`),
  announcement: inThread(({ lease }) => `Announcement for ${lease.propertyName}`),
};
