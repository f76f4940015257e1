import { dayOf, plusDays } from '@doorsill/domain/calendar/dates.js';
import { givenAutopay } from '../scenarios/autopay.js';
import { givenDocument } from '../scenarios/documents.js';
import { givenLease } from '../scenarios/leases.js';
import { failPayment, givenMethod, givenPaid, pay } from '../scenarios/payments.js';
import { givenProperty } from '../scenarios/properties.js';
import { addCharge, recordPayment } from '../scenarios/records.js';
import { givenRoommate } from '../scenarios/roommates.js';
import { monthsBefore, TIME_ZONE } from './timeline.js';

const PROPERTIES = {
  alder: {
    name: 'Alder Court',
    type: 'apartment',
    addressText: '418 Alder Street, Albany, NY 12203',
    units: ['1A', '1B', '2A', '2B', '3A', '3B'],
  },
  mill: {
    name: 'Mill Storage',
    type: 'storage',
    addressText: '27 Mill Road, Troy, NY 12180',
    units: ['5', '6', '7', '8'],
  },
  fern: {
    name: 'Fern Studio',
    type: 'salon',
    addressText: '92 Lark Street, Albany, NY 12210',
    units: ['Chair 1', 'Chair 2'],
  },
};

const DAYS_PAID_AHEAD = 6;

/** Puts Rosa's properties, their leases and a year of rent on the timeline. Returns each tenancy by its tenant. */
export function planTenancies(world, timeline, people) {
  const properties = {};
  timeline.daysAgo(400, async () => {
    for (const [key, details] of Object.entries(PROPERTIES)) {
      properties[key] = await givenProperty(world, {
        ...details,
        landlord: people.rosa,
        timeZone: TIME_ZONE,
      });
    }
  });
  const unit = (key, label) => ({
    property: properties[key],
    unitId: properties[key].unitIds[PROPERTIES[key].units.indexOf(label)],
  });

  /** A lease that began `months` before `latestDue`. `leaseId`, `bank` and `card` are filled in as it is lived. */
  function tenancy(tenant, place, { latestDue, months, monthsLeft, ...agreed }) {
    const earlierDues = Array.from({ length: months }, (_, index) => monthsBefore(latestDue, months - index));
    const story = { tenant, latestDue, earlierDues };
    const endDate = monthsLeft && plusDays(monthsBefore(latestDue, -monthsLeft), -1);

    timeline.on(plusDays(earlierDues[0], -9), async () => {
      const terms = { ...agreed, dueDay: dayOf(latestDue), startDate: earlierDues[0], endDate };
      story.leaseId = (await givenLease(world, { tenant, ...unit(...place), ...terms })).leaseId;
      if (!tenant) return;
      story.bank = await givenMethod(world, tenant, 'bank');
      story.card = await givenMethod(world, tenant, 'card');
      await givenDocument(world, people.rosa, { leaseId: story.leaseId });
    });
    return story;
  }

  const byBank = ({ tenant, leaseId, bank }) => pay(world, tenant, { leaseId, methodId: bank });
  const byCard = ({ tenant, leaseId, card }) => givenPaid(world, tenant, { leaseId, methodId: card });
  function paysOnTime(story, payOnce, dues = story.earlierDues) {
    for (const due of dues) {
      timeline.on(plusDays(due, -DAYS_PAID_AHEAD), () => payOnce(story));
      timeline.visit(due);
    }
  }

  const soon = timeline.dueDateIn(3);
  const justPast = timeline.dueDateIn(-3);
  const lastWeek = timeline.dueDateIn(-9);

  const maya = tenancy(people.maya, ['alder', '2B'], {
    rentCents: 150000,
    depositCents: 150000,
    depositPaidBy: 'check',
    latestDue: soon,
    months: 12,
    monthsLeft: 12,
  });
  const troubled = maya.earlierDues.at(-4);
  paysOnTime(
    maya,
    byBank,
    maya.earlierDues.filter((due) => due !== troubled),
  );
  timeline.on(plusDays(troubled, -DAYS_PAID_AHEAD), async () => failPayment(world, await byBank(maya)));
  timeline.on(troubled, () => byCard(maya));

  const daniel = tenancy(people.daniel, ['alder', '2A'], {
    rentCents: 165000,
    latestDue: lastWeek,
    months: 9,
  });
  timeline.on(plusDays(daniel.earlierDues[0], -9), () =>
    givenAutopay(world, daniel.tenant, { leaseId: daniel.leaseId, methodId: daniel.bank }),
  );
  [...daniel.earlierDues, lastWeek].forEach(timeline.visit);

  const priya = tenancy(people.priya, ['alder', '1A'], {
    rentCents: 142500,
    lateFee: { kind: 'flat', graceDays: 7, amountCents: 5000 },
    latestDue: justPast,
    months: 6,
    monthsLeft: 6,
  });
  paysOnTime(priya, byBank);
  timeline.visit(justPast);

  const june = tenancy(people.june, ['fern', 'Chair 1'], {
    rentCents: 80000,
    latestDue: justPast,
    months: 4,
  });
  paysOnTime(june, byCard);
  timeline.on(justPast, () => byCard(june));

  const theo = tenancy(people.theo, ['mill', '7'], { rentCents: 8500, latestDue: soon, months: 3 });
  paysOnTime(theo, byBank);
  timeline.daysAgo(1, () => byBank(theo));

  const lena = tenancy(people.lena, ['alder', '1B'], { rentCents: 190000, latestDue: lastWeek, months: 3 });
  timeline.on(plusDays(lena.earlierDues[0], -9), async () => {
    const { leaseId } = lena;
    const roommate = await givenRoommate(world, {
      landlord: people.rosa,
      leaseId,
      displayName: 'Sam Whitfield',
    });
    const half = { leaseId, shareCents: 95000 };
    await givenAutopay(world, lena.tenant, { ...half, methodId: lena.bank });
    await givenAutopay(world, roommate, { ...half, methodId: await givenMethod(world, roommate, 'bank') });
  });
  timeline.daysAgo(2, () =>
    addCharge(people.rosa, {
      leaseId: lena.leaseId,
      label: 'Water',
      amountCents: 6240,
      dueDate: plusDays(timeline.today, 8),
    }),
  );

  const byCheck = tenancy(undefined, ['mill', '5'], {
    rentCents: 12000,
    latestDue: lastWeek,
    months: 5,
    contact: null,
    tenantName: 'Walter Hughes',
  });
  for (const date of [...byCheck.earlierDues, lastWeek]) {
    timeline.on(date, () =>
      recordPayment(people.rosa, { leaseId: byCheck.leaseId, amountCents: 12000, date }),
    );
  }

  timeline.daysAgo(2, () =>
    givenLease(world, {
      ...unit('alder', '3A'),
      contact: 'noor@doorsill.test',
      accepted: false,
      rentCents: 158000,
      startDate: plusDays(timeline.today, 10),
    }),
  );

  return { maya, daniel, priya, june, theo };
}
