import { randomUUID } from 'node:crypto';
import { givenProperty } from '../../../dev/scenarios/properties.js';
import { LANDLORDS } from '../support/actors.js';

const DETAILS = {
  name: 'Birch House',
  type: 'house',
  addressText: '7 Birch Lane',
  timeZone: 'America/Chicago',
};

const byOwner = (input) => ({ allow: ['landlord'], input });

export default {
  'properties.create': {
    allow: LANDLORDS,
    input: () => ({ ...DETAILS, propertyId: randomUUID(), units: ['1'] }),
  },
  'properties.edit': byOwner(({ propertyId }) => ({ ...DETAILS, propertyId })),
  'properties.archive': byOwner(async ({ world, landlord }) => ({
    propertyId: (await givenProperty(world, { landlord })).propertyId,
  })),
  'properties.restore': byOwner(({ propertyId }) => ({ propertyId })),
  'properties.addUnits': byOwner(({ propertyId }) => ({ propertyId, batchId: randomUUID(), units: ['4C'] })),
  'properties.renameUnit': byOwner(({ unitId }) => ({ unitId, label: '2C' })),
  'properties.removeUnit': byOwner(({ vacantUnitId }) => ({ unitId: vacantUnitId })),
};
