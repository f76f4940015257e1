import { givenLease } from '../../dev/scenarios/leases.js';
import { givenMethod } from '../../dev/scenarios/payments.js';

/** On Friday, January 29, a tenant owes February's rent and has the methods called `names`, by name in `methodIds`. */
export async function givenRentDue(world, names, terms) {
  await world.services.clock.runFrom('2027-01-29T14:41:00Z');
  const rental = await givenLease(world, terms);
  const methodIds = {};
  for (const name of names) methodIds[name] = await givenMethod(world, rental.tenant, name);
  return { ...rental, methodIds };
}

export const confirmButton = (page) => page.getByRole('button', { name: 'Confirm and pay' });

export const amountField = (page) => page.getByRole('textbox', { name: 'Amount' });

export const heading = (page, name) => page.getByRole('heading', { name });

/** Hands each call of `action` to `handle(route)`. Returns the way to stop. */
export async function intercept(page, action, handle) {
  const handler = (route) =>
    route.request().postData()?.includes(`"${action}"`) ? handle(route) : route.fallback();
  await page.context().route('**/money', handler);
  return () => page.context().unroute('**/money', handler);
}

export const dropRequest = (route) => route.abort();

export async function dropReply(route) {
  await route.fetch();
  await route.abort();
}
