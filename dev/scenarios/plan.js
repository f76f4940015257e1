/** The landlord buys the plan. Gives the purchase's `{ receipt, storeId }`. */
export async function givenPlan(world, landlord) {
  const { receipt, storeId } = await world.services.store.buy(landlord.uid);
  await landlord.call('plan.redeem', { receipt });
  return { receipt, storeId };
}
