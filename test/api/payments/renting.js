import { givenLease } from '../../../dev/scenarios/leases.js';
import { givenMethod, pay } from '../../../dev/scenarios/payments.js';
import { openWorld } from '../../support/openWorld.js';

/** On January 15, a tenant with one saved method owes $1,500.00 on February 1. */
export async function renting(methodName = 'card', options) {
  const world = openWorld(options);
  const { tenant, landlord, leaseId } = await givenLease(world);
  const methodId = await givenMethod(world, tenant, methodName);
  const { processor, clock } = world.services;

  return {
    world,
    processor,
    tenant,
    landlord,
    leaseId,
    methodId,
    preview: (changes) =>
      tenant.call('payments.preview', { leaseId, methodId, amountCents: 150000, ...changes }),
    confirm: ({ id }) => tenant.call('payments.confirm', { previewId: id }),
    pay: (changes) => pay(world, tenant, { leaseId, methodId, ...changes }),
    lease: () => world.read(`leases/${leaseId}`),
    invoice: (month = '2027-02') => world.read(`invoices/${leaseId}_${month}`),
    payment: (id) => world.read(`payments/${id}`),
    notices: (kind) => world.list('notices', { kind }),
    wait: (ms) => clock.stopAt(clock.now() + ms),
  };
}
