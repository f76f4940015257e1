import { givenLease } from '../../../dev/scenarios/leases.js';
import { openWorld } from '../../support/openWorld.js';

/** It is Jan 15, and $1,500.00 is due on Feb 1 in New York, where 09:00 is 14:00 UTC. */
export async function rentDueInFebruary(terms) {
  const world = openWorld();
  return { world, ...(await givenLease(world, terms)) };
}

export const setClock = (world, moment) => world.services.clock.stopAt(`2027-${moment}Z`);

/** Each moment is a UTC time in 2027, such as `01-29T14:00`. */
export async function sweepAt(world, ...moments) {
  for (const moment of moments) {
    setClock(world, moment);
    await world.backend.sweep();
  }
}

export const FEBRUARY_MORNINGS = ['01-29T14:00', '01-31T14:00', '02-01T14:00', '02-02T14:00'];

export async function remindersTo(world, { uid }) {
  const notices = await world.list('notices', { userId: uid, topic: 'reminders' });
  return notices.sort((a, b) => a.createdAt - b.createdAt);
}

export const titlesTo = async (world, person) => (await remindersTo(world, person)).map(({ title }) => title);

export const mailsAbout = async (world, words) =>
  (await world.services.mail.sent()).filter(({ subject }) => subject.includes(words));
