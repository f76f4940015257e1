export const METHOD_KINDS = {
  bank: {
    name: 'Bank account',
    feeName: 'Bank fee',
    icon: 'business-outline',
    speed: 'up to 5 business days',
  },
  card: { name: 'Card', feeName: 'Card fee', icon: 'card-outline', speed: 'clears today' },
};

const OUTSIDE_ICONS = { check: 'create-outline', cash: 'cash-outline', transfer: 'swap-horizontal-outline' };

export const methodIcon = (kind) => OUTSIDE_ICONS[kind] ?? METHOD_KINDS[kind].icon;
