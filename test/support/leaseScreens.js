import { field, tap } from './controls.js';

export const newLeasePath = ({ propertyId, unitIds }) =>
  `/property/${propertyId}/unit/${unitIds[0]}/new-lease`;

/** Jumps to that morning in New York and sweeps once. */
export async function skipTo(world, date) {
  await world.services.clock.runFrom(`${date}T15:00:00Z`);
  await world.passTime();
}

export async function fillDate(page, label, date) {
  const input = page.getByLabel(label, { exact: true });
  await input.fill(date);
  await input.blur();
}

/** Chooses one of the landlord's actions on the lease that is open. */
export async function manage(page, action) {
  await tap(page, 'Manage lease');
  await page.getByRole('button', { name: action }).click();
}

export async function addDeduction(page, number, label, amount) {
  await tap(page, 'Add a deduction');
  await field(page, `Deduction ${number}`).fill(label);
  await field(page, `Amount ${number}`).fill(amount);
}
