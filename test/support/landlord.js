import { field, tap } from './controls.js';

export const pick = (page, name) =>
  page.getByRole('radio', { name, exact: typeof name === 'string' }).click();

export async function fillProperty(page, { name, units }) {
  await field(page, 'Name').fill(name);
  await field(page, 'Address').fill('22 Cedar Avenue, Troy, NY 12180');
  await field(page, 'Units').fill(units);
}

export async function subscribe(page) {
  await tap(page, /^Subscribe for/);
  await tap(page, 'Confirm purchase');
}

/** Exports the open statement as `PDF` or `CSV`, and gives the download. */
export async function exportStatement(page, format) {
  await tap(page, `Export ${format}`);
  const download = page.waitForEvent('download', { timeout: 0 });
  await tap(page, /^Download/);
  return download;
}
