import { expect } from './browser.js';

/** Moves the clock to a UTC time in 2027, such as `01-29T14:00`, and sweeps. */
export async function sweepFrom(world, moment) {
  await world.services.clock.runFrom(`2027-${moment}Z`);
  await world.backend.sweep();
}

export const expectDevices = (world, { uid }, count) =>
  expect.poll(() => world.list('devices', { userId: uid })).toHaveLength(count);

export const bell = (page) => page.getByRole('button', { name: /^Inbox/ });

export const pushBanner = (page, title) => page.getByRole('status').getByRole('button', { name: title });
