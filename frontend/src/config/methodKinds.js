export const METHOD_KINDS = {
  bank: {
    name: 'Bank account',
    feeName: 'Bank fee',
    icon: 'business-outline',
    speed: 'up to 5 business days',
  },
  card: { name: 'Card', feeName: 'Card fee', icon: 'card-outline', speed: 'clears today' },
};
