import { givenDocument, givenFile } from '../../../dev/scenarios/documents.js';

const tenantsUpload = async ({ world, tenant, leaseId }) => {
  const { documentId } = await givenDocument(world, tenant, { leaseId, kind: 'other', title: 'Insurance' });
  return { documentId, title: 'Renters insurance' };
};

// Each input names one person's own file, which even the other members of the lease may not use.
export default {
  'documents.add': {
    allow: ['landlord'],
    input: async ({ world, leaseId }, caller) => ({
      leaseId,
      kind: 'other',
      title: 'House rules',
      fileKey: await givenFile(world, caller, { leaseId }),
    }),
  },
  'documents.rename': { allow: ['tenant'], input: tenantsUpload },
  'documents.remove': { allow: ['tenant'], input: tenantsUpload },
};
