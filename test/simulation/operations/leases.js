import { givenLease } from '../../../dev/scenarios/leases.js';
import { givenProperty } from '../../../dev/scenarios/properties.js';
import { Book, daysOn, localTime, monthsOn } from '../books.js';
import { setAutopay } from './autopay.js';
import { addMethod } from './paying.js';

const ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'America/Phoenix',
  'Pacific/Honolulu',
  'Pacific/Guam',
];
const UNITS = ['1', '2', '3'];

export async function moveIn(turn) {
  const { world, dice, state, now } = turn;
  const unit = state.books.length % UNITS.length;
  if (unit === 0) {
    const timeZone = dice.pick(ZONES);
    state.property = { ...(await givenProperty(world, { timeZone, units: UNITS })), timeZone };
  }

  const { property } = state;
  const today = localTime(now, property.timeZone).date;
  const startDate = daysOn(today, dice.pick([0, 0, dice.between(1, 20)]));
  const terms = {
    rentCents: dice.pick([150000, dice.between(5000, 60000), dice.between(60000, 900000)]),
    dueDay: dice.pick([1, dice.between(1, 28)]),
    startDate,
    endDate: dice.pick([null, daysOn(startDate, dice.between(120, 400))]),
  };
  const lease = await givenLease(world, { ...terms, property, unitId: property.unitIds[unit] });
  const habits = { likesAutopay: state.books.length % 2 === 0, methods: [], unconfirmed: [] };
  const book = new Book({ ...terms, ...lease, ...habits, timeZone: property.timeZone });
  state.books.push(book);

  await addMethod({ ...turn, book, today });
  await setAutopay({ ...turn, book, today });
}

async function changeRent({ dice, book, today }) {
  const change = {
    rentCents: Math.floor((book.rentCents * dice.between(85, 125)) / 100),
    from: monthsOn(today, dice.between(2, 3), book.dueDay),
  };
  await book.landlord.call('leases.changeRent', { leaseId: book.leaseId, ...change });
  book.rentChanges = [...book.rentChanges.filter(({ from }) => from < change.from), change];
}

async function moveTheEnd({ dice, book, today }) {
  if (dice.chance(0.5)) return false;
  const endDate = daysOn(
    today > book.firstDueDate ? today : book.firstDueDate,
    dice.pick([0, 3, 60, 200, 300]),
  );
  const action = book.endDate && endDate > book.endDate ? 'leases.extend' : 'leases.end';
  await book.landlord.call(action, { leaseId: book.leaseId, endDate });
  book.endDate = endDate;
}

export default {
  'move in': { weight: 1, run: (turn) => turn.state.books.length < turn.state.tenants && moveIn(turn) },
  'change the rent': { weight: 1, run: changeRent },
  'end or extend a lease': { weight: 1, run: moveTheEnd },
};
