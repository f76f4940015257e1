import { HOUR } from '@doorsill/domain/durations.js';
import { expect, test } from 'vitest';
import { givenLease } from '../../../dev/scenarios/leases.js';
import { openWorld } from '../../support/openWorld.js';

// Clocks change on Mar 14 and Nov 7, which these due days put between two reminders. 09:00 is given in UTC.
const PLACES = [
  { timeZone: 'America/New_York', dueDay: 15, winter: 14, summer: 13 },
  { timeZone: 'America/Los_Angeles', dueDay: 7, winter: 17, summer: 16 },
  { timeZone: 'Pacific/Honolulu', dueDay: 28, winter: 19, summer: 19 },
];

const line = (moment, title) => `${new Date(moment).toISOString()} ${title}`;

function expectedIn({ dueDay, winter, summer }) {
  return Array.from({ length: 12 }, (_, month) => {
    const rent = `${new Date(Date.UTC(2027, month)).toLocaleString('en-US', { month: 'long', timeZone: 'UTC' })} rent`;
    function morning(days, title) {
      const date = Date.UTC(2027, month, dueDay + days);
      const isSummer = date >= Date.parse('2027-03-14') && date < Date.parse('2027-11-07');
      return line(date + (isSummer ? summer : winter) * HOUR, title);
    }
    return [
      morning(-3, `${rent} is due in 3 days`),
      morning(-1, `${rent} is due tomorrow`),
      morning(0, `${rent} is due today`),
      morning(1, 'Alder Court · Unit 2B is late'),
    ];
  }).flat();
}

const DUE_FIELDS = [
  ['leases', 'nextInvoiceAt'],
  ['reminders', 'sendAt'],
  ['reminders', 'alertAt'],
];

/** Until this moment a sweep would find no invoice to issue and no reminder to send. */
async function nextWorkAt({ db }) {
  async function earliest([collection, field]) {
    const { docs } = await db.collection(collection).where(field, '>', 0).orderBy(field).get();
    return docs.find((doc) => !doc.get('sent'))?.get(field) ?? Infinity;
  }
  return Math.min(...(await Promise.all(DUE_FIELDS.map(earliest))));
}

test('a year, hour by hour, in three time zones', { timeout: 300_000 }, async () => {
  const start = Date.parse('2027-01-01T12:00Z');
  const world = openWorld({ now: start });
  const leases = await Promise.all(
    PLACES.map(({ timeZone, dueDay }) => givenLease(world, { timeZone, dueDay })),
  );

  for (let now = start, workAt = start; now < Date.parse('2028-01-01'); now += HOUR) {
    if (now < workAt) continue;
    world.services.clock.stopAt(now);
    await world.backend.sweep();
    workAt = await nextWorkAt(world);
  }

  for (const [index, { leaseId }] of leases.entries()) {
    const notices = await world.list('notices', { leaseId, topic: 'reminders' });
    expect(notices.map(({ createdAt, title }) => line(createdAt, title)).sort()).toEqual(
      expectedIn(PLACES[index]),
    );
  }
});
