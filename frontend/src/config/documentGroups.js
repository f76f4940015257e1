/** In the order shown. `preview` is how many of a group show beside the others, before "See all". */
export const DOCUMENT_GROUPS = {
  lease: {
    label: 'Lease',
    preview: 3,
    empty: {
      tenant: 'The signed lease appears here once your landlord adds it.',
      landlord: 'Upload a signed lease, and your tenant can open it at any time.',
    },
  },
  invoice: {
    label: 'Invoices',
    preview: 4,
    empty: {
      tenant: 'Each invoice appears here ten days before it is due.',
      landlord: 'Set up a lease, and each of its invoices appears here.',
    },
  },
  statement: {
    label: 'Statements',
    preview: 3,
    empty: { landlord: 'Export an owner statement as a PDF, and it is filed here.' },
  },
  other: {
    label: 'Other',
    preview: 3,
    empty: {
      tenant: 'Upload a paper for your landlord, such as proof of insurance.',
      landlord: 'Upload a paper for a tenant, such as the house rules.',
    },
  },
};

export const groupsFor = (role) =>
  Object.keys(DOCUMENT_GROUPS).filter((group) => DOCUMENT_GROUPS[group].empty[role]);
