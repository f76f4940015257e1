export const TAB_ICONS = {
  Repairs: 'construct',
  Messages: 'chatbubbles',
  Home: 'home',
  Payments: 'card',
  Properties: 'business',
  Documents: 'document-text',
};

export const TABS_BY_ROLE = {
  tenant: ['Repairs', 'Messages', 'Home', 'Payments', 'Documents'],
  landlord: ['Repairs', 'Messages', 'Home', 'Properties', 'Documents'],
};
