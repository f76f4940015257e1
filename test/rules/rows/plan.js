export default {
  'plan.redeem': {
    allow: ['landlord'],
    input: ({ world, landlord }) => ({ receipt: world.services.store.buy(landlord.uid).receipt }),
  },
};
