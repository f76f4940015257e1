import { expect, test } from 'vitest';
import { givenLease } from '../../../dev/scenarios/leases.js';
import { openWorld } from '../../support/openWorld.js';

test('an accepted lease owes its first invoice', async () => {
  const world = openWorld();
  const { leaseId, tenant } = await givenLease(world);
  expect(await world.read(`leases/${leaseId}`)).toMatchObject({ balanceCents: 150000, tenantId: tenant.uid });
});
