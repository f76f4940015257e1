import { dateAt } from '@doorsill/domain/calendar/format.js';
import { momentAt } from '@doorsill/domain/calendar/moments.js';
import { givenAutopay } from '../../../dev/scenarios/autopay.js';
import { renting } from '../payments/renting.js';

const ZONE = 'America/New_York';

export const at = (date, hour = 9) => momentAt(date, hour, ZONE);

/** A tenant who owes $1,500.00 on February 1 and has just turned autopay on, unless `day` is null. */
export async function autopaying({ method = 'card', day = 1, now } = {}) {
  const rental = await renting(method, now && { now });
  const { world, tenant, leaseId, methodId } = rental;
  const turnOn = (changes) => givenAutopay(world, tenant, { leaseId, methodId, day, ...changes });
  const payments = async () =>
    (await world.list('payments', { autopay: true })).sort((a, b) => a.createdAt - b.createdAt);

  function sweepAt(...moment) {
    world.services.clock.stopAt(at(...moment));
    return world.passTime();
  }

  return {
    ...rental,
    agreed: day && (await turnOn()),
    turnOn,
    sweepAt,
    payments,
    act: (name, input) => tenant.call(`autopay.${name}`, { leaseId, methodId, day, ...input }),
    autopay: () => world.read(`autopays/${leaseId}_${tenant.uid}`),
    /** Each attempt as "its date, the month that it paid, its amount". */
    attempts: async () =>
      (await payments()).map(
        ({ createdAt, targetInvoiceId, amountCents }) =>
          `${dateAt(createdAt, ZONE)} ${targetInvoiceId.slice(-7)} ${amountCents}`,
      ),
  };
}
