import { givenLandlord, givenProperty } from './properties.js';

/** The landlord buys the plan. Gives the purchase's `{ receipt, storeId }`. */
export async function givenPlan(world, landlord) {
  const { receipt, storeId } = await world.services.store.buy(landlord.uid);
  await landlord.call('plan.redeem', { receipt });
  return { receipt, storeId };
}

/** A landlord who has used up the free plan. */
export async function givenThreeProperties(world) {
  const landlord = await givenLandlord(world);
  const propertyIds = [];
  for (const [name, type] of Object.entries({
    'Alder Court': 'apartment',
    'Birch House': 'house',
    'Mill Storage': 'storage',
  })) {
    propertyIds.push((await givenProperty(world, { landlord, name, type })).propertyId);
  }
  return { landlord, propertyIds };
}
