import { randomUUID } from 'node:crypto';
import { givenAutopay } from '../../../dev/scenarios/autopay.js';
import { givenMethod } from '../../../dev/scenarios/payments.js';
import { TENANTS } from '../support/actors.js';

const choice = async ({ world, leaseId }, caller) => ({
  leaseId,
  methodId: await givenMethod(world, caller),
});

async function agreement(scene, caller) {
  const chosen = await choice(scene, caller);
  const { digest } = await caller.call('autopay.quote', chosen);
  return { ...chosen, digest, authorizationId: randomUUID() };
}

async function nextCharge(scene, caller) {
  const { charges } = await givenAutopay(scene.world, caller, await choice(scene, caller));
  return { leaseId: scene.leaseId, periodMonth: charges[0].periodMonth };
}

export default {
  'autopay.quote': { allow: TENANTS, input: ({ leaseId }) => ({ leaseId }) },
  'autopay.turnOn': { allow: TENANTS, input: agreement },
  'autopay.turnOff': { allow: TENANTS, input: nextCharge },
  'autopay.skip': { allow: TENANTS, input: nextCharge },
  'autopay.unskip': { allow: TENANTS, input: nextCharge },
};
