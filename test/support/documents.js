import { readFile } from 'node:fs/promises';

export const openDocuments = (page) => page.getByRole('tab', { name: 'Documents' }).click();

/** Taps `control`, and answers the file picker that it opens. */
export async function pickFile(control, name, bytes) {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) });
}

/** Taps `control`, and gives the file that it downloads. */
export async function downloadFrom(control) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** The text that the viewer has drawn on one page. */
export const drawnPage = (page, number = 1) => page.locator(`.page[data-page-number="${number}"] .textLayer`);

export const savedFileCount = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('doorsill'));
    return result(database.transaction('files').objectStore('files').count());
  });
