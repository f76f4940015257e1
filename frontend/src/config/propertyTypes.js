export const PROPERTY_TYPES = {
  apartment: { label: 'Apartments', icon: 'business-outline' },
  house: { label: 'House', icon: 'home-outline' },
  storage: { label: 'Storage', icon: 'cube-outline' },
  office: { label: 'Office', icon: 'briefcase-outline' },
  salon: { label: 'Salon', icon: 'cut-outline' },
  other: { label: 'Other', icon: 'grid-outline' },
};
