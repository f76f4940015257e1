import { readFileSync } from 'node:fs';
import { DAY } from '@doorsill/domain/durations.js';
import { fromRoot } from '../../scripts/paths.js';
import { givenTwoFactor } from '../scenarios/accounts.js';
import { planDailyLife } from './dailyLife.js';
import { planTenancies } from './tenancies.js';
import { createTimeline } from './timeline.js';

export const LOGINS = JSON.parse(readFileSync(fromRoot('dev/logins.json'), 'utf8'));

const UNREAD_FOR = 2 * DAY;

async function signUp(world, { email, password, name, roles: [role, ...otherRoles], twoFactor }, now) {
  const person = await world.signUp({ email, password, displayName: name, role });
  if (otherRoles.includes('landlord')) await person.call('account.becomeLandlord');
  if (twoFactor) await givenTwoFactor(world, person);
  await world.db.doc(`inboxMarkers/${person.uid}`).set({ readUpTo: now - UNREAD_FOR, readIds: [] });
  return person;
}

/** Lives through the past year with the real controllers, and leaves the clock running where it found it. */
export async function loadSampleData(world) {
  const now = await world.services.clock.now();
  const timeline = createTimeline(world, now);

  await world.services.clock.stopAt(now - 402 * DAY);
  const people = {};
  for (const login of LOGINS) people[login.email.split('@')[0]] = await signUp(world, login, now);

  planDailyLife(world, timeline, people.rosa, planTenancies(world, timeline, people));
  await timeline.play();
}
