export const ROLES = {
  tenant: { title: 'Tenant', detail: 'Pay rent and report repairs', icon: 'key-outline' },
  landlord: { title: 'Landlord', detail: 'Collect rent and run your properties', icon: 'business-outline' },
};
