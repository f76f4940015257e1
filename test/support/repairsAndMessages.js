import { drawPhoto } from '../../dev/scenarios/photos.js';
import { field, openTab, tap } from './controls.js';

/** A file as a browser's picker would get it. `picture` is a sharp pipeline. */
export const photoFile = async (picture = drawPhoto()) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await picture.toBuffer(),
});

export async function addPhotos(page, files, source = 'Choose from library') {
  await tap(page, 'Add photo');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, source);
  await (await chooser).setFiles(files);
}

export async function openThread(page, name) {
  await openTab(page, 'Messages');
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await field(page, 'Message').waitFor();
}

export async function sendMessage(page, text) {
  await field(page, 'Message').fill(text);
  await tap(page, 'Send');
}

export const bubbles = (page) => page.getByRole('log').getByRole('group');

export async function moveTo(page, status, note = '') {
  await tap(page, 'Update status');
  await page.getByRole('radio', { name: status }).click();
  await field(page, /^Note/).fill(note);
  await page.getByRole('dialog').getByRole('button', { name: /^Mark/ }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
