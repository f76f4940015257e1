const opening = ({ documentId, role }) => ({
  topic: 'documents',
  role,
  link: { screen: 'Document', params: { documentId } },
});

export default {
  documentAdded: (facts) => ({
    ...opening(facts),
    title: 'New document',
    body: `${facts.uploaderName} added “${facts.title}” for ${facts.place}.`,
  }),

  leasePdfReplaced: (facts) => ({
    ...opening(facts),
    topic: 'lease',
    title: 'Your lease has a new version',
    body: `${facts.uploaderName} replaced the lease for ${facts.place}. The earlier version is still in Documents.`,
  }),

  leasePdfRemoved: ({ role, uploaderName, title, place }) => ({
    topic: 'lease',
    role,
    title: 'A lease document was removed',
    body: `${uploaderName} removed “${title}” for ${place}.`,
    link: { screen: 'Documents', params: {} },
  }),
};
