export const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();

export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

export const newLeasePath = ({ propertyId, unitIds }) =>
  `/property/${propertyId}/unit/${unitIds[0]}/new-lease`;

/** Chooses one of the landlord's actions on the lease that is open. */
export async function manage(page, action) {
  await tap(page, 'Manage lease');
  await page.getByRole('button', { name: action }).click();
}
