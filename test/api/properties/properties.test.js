import { expect, test } from 'vitest';
import { givenProperty } from '../../../dev/scenarios/properties.js';
import { openWorld } from '../../support/openWorld.js';

test('a property is saved with its units', async () => {
  const world = openWorld();
  const { propertyId, unitIds } = await givenProperty(world, { units: ['1', '2B'] });
  expect(await world.read(`units/${unitIds[1]}`)).toMatchObject({ propertyId, label: '2B' });
});
