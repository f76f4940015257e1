import { givenLease } from '../../../dev/scenarios/leases.js';
import { givenMethod, givenPaid, pay } from '../../../dev/scenarios/payments.js';
import { openWorld } from '../../support/openWorld.js';
import { morningOf, skipTo } from './support.js';

/** A lease with these `terms`, saved and accepted on `date`, and short ways to act on it. */
export async function rentingFrom(date, terms) {
  const world = openWorld({ now: morningOf(date) });
  const given = await givenLease(world, terms);
  const { landlord, tenant, leaseId } = given;
  const methodId = await givenMethod(world, tenant, 'bank');
  return {
    ...given,
    world,
    methodId,
    on: (day) => skipTo(world, day),
    send: (amountCents) => pay(world, tenant, { leaseId, methodId, amountCents }),
    paid: (amountCents) => givenPaid(world, tenant, { leaseId, methodId, amountCents }),
    change: (action, input) => landlord.call(`leases.${action}`, { leaseId, ...input }),
    lease: () => world.read(`leases/${leaseId}`),
  };
}
