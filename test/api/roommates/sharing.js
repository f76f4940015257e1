import { givenAutopay } from '../../../dev/scenarios/autopay.js';
import { givenMethod, pay } from '../../../dev/scenarios/payments.js';
import { givenRoommate } from '../../../dev/scenarios/roommates.js';
import { autopaying } from '../autopay/autopaying.js';

/** On January 15, Maya with her card and Noor with her bank account owe $1,500.00 on February 1. */
export async function sharing() {
  const rental = await autopaying({ day: null });
  const { world, leaseId } = rental;
  const roommate = await givenRoommate(world, rental);

  const paying = (person, methodId) => ({
    ...person,
    pay: (amountCents) => pay(world, person, { leaseId, methodId, amountCents }),
    preview: (amountCents) => person.call('payments.preview', { leaseId, methodId, amountCents }),
    confirm: ({ id }) => person.call('payments.confirm', { previewId: id }),
    turnOn: (choice) => givenAutopay(world, person, { leaseId, methodId, ...choice }),
    autopaid: async () =>
      (await rental.payments())
        .filter(({ tenantId }) => tenantId === person.uid)
        .map(({ amountCents }) => amountCents),
  });

  return {
    ...rental,
    maya: paying(rental.tenant, rental.methodId),
    noor: paying(roommate, await givenMethod(world, roommate, 'bank')),
  };
}
