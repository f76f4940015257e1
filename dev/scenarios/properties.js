import { randomUUID } from 'node:crypto';

export const givenLandlord = (world) => world.signUp({ role: 'landlord', displayName: 'Rosa Alvarez' });

/** `unitIds` follows the order of `units`. */
export async function givenProperty(
  world,
  {
    landlord,
    name = 'Alder Court',
    type = 'apartment',
    addressText = '418 Alder Street, Albany, NY 12203',
    timeZone = 'America/New_York',
    units = ['2B'],
  } = {},
) {
  landlord ??= await givenLandlord(world);
  const propertyId = randomUUID();
  await landlord.call('properties.create', { propertyId, name, type, addressText, timeZone, units });
  const idByLabel = new Map((await world.list('units', { propertyId })).map(({ id, label }) => [label, id]));
  return { landlord, propertyId, unitIds: units.map((label) => idByLabel.get(label)) };
}
