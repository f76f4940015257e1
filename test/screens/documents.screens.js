import { givenAutopay } from '../../dev/scenarios/autopay.js';
import { givenDocument, makePdf } from '../../dev/scenarios/documents.js';
import { givenLease } from '../../dev/scenarios/leases.js';
import { givenMethod, givenPaid } from '../../dev/scenarios/payments.js';
import { expect, goOffline, shown, test } from '../support/browser.js';
import { button } from '../support/controls.js';
import { drawnPage, openDocuments, pickFile } from '../support/documents.js';
import { lockedPdf } from '../support/lockedPdf.js';
import { capture } from './capture.js';

const LONG_NAME = 'The Residences at Old Harbor Mill and Commercial Storage Yards, North Building 1';

async function captureWhen(sign, name) {
  await expect(sign).toBeVisible();
  await capture(sign.page(), `documents/${name}`);
}

async function captureOpened(page, row, name, sign = drawnPage(page)) {
  await button(page, row).first().click();
  await captureWhen(sign, name);
  await button(page, 'Back').click();
}

test('a tenant’s documents', async ({ world, openApp }) => {
  await world.services.clock.runFrom('2026-10-25T15:00:00Z');
  const { landlord, tenant, leaseId } = await givenLease(world);
  const methodId = await givenMethod(world, tenant, 'bank');
  for (const day of ['2026-11-25', '2026-12-25', '2027-01-25']) {
    await givenPaid(world, tenant, { leaseId, methodId });
    await world.services.clock.runFrom(`${day}T15:00:00Z`);
    await world.passTime();
  }
  await givenAutopay(world, tenant, { leaseId, methodId });
  await givenDocument(world, landlord, { leaseId });
  await givenDocument(world, landlord, { leaseId, kind: 'other', title: 'House rules' });
  const page = await openApp(tenant);

  await page.goto('/year-summary/2026');
  await captureWhen(drawnPage(page), 'year-summary');
  await page.goto('/documents');
  await captureWhen(shown(page, 'saved on this phone'), 'tenant');
  await captureOpened(page, /Signed lease/, 'viewer');
  await captureOpened(page, /January 2027/, 'invoice');
  await captureOpened(page, /Autopay authorization/, 'authorization');
  await page.getByRole('textbox', { name: 'Search documents' }).fill('parking');
  await captureWhen(shown(page, 'No documents match'), 'no-match');
  await button(page, 'Clear search').click();

  await goOffline(page);
  await page.getByRole('radio', { name: 'Other' }).click();
  await captureOpened(page, /House rules/, 'viewer-offline', shown(page, 'This one needs a connection'));
  await button(page, 'Upload a document').click();
  await pickFile(button(page, /Choose a file/), 'Renters insurance.pdf', await makePdf());
  await captureWhen(button(page, 'Replace'), 'upload-offline');
  await button(page, 'Upload').click();
  await captureWhen(shown(page, 'Waiting to send'), 'offline');
});

test('a landlord’s documents', async ({ world, openApp }) => {
  const landlord = await world.signUp({ role: 'landlord', displayName: 'Rosa Alvarez' });
  const page = await openApp(landlord);
  await openDocuments(page);
  await captureWhen(shown(page, 'No documents yet'), 'empty');

  await givenLease(world, { landlord });
  const { leaseId } = await givenLease(world, { landlord, name: LONG_NAME, rentCents: 25_000_000 });
  await givenDocument(world, landlord, { leaseId, title: 'First scan', bytes: '%PDF-1.7 and no more' });
  await givenDocument(world, landlord, { leaseId, bytes: await lockedPdf('sesame') });
  await page.reload();
  await captureWhen(shown(page, '$250,000.00'), 'landlord');
  await captureOpened(page, /First scan/, 'damaged', shown(page, 'This PDF is damaged'));

  await button(page, /Signed lease/).click();
  await captureWhen(shown(page, 'This PDF has a password'), 'password');
  await button(page, 'Edit document').click();
  await captureWhen(button(page, 'Rename'), 'edit');
  await button(page, 'Rename').click();
  await captureWhen(button(page, 'Save name'), 'rename');
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await page.getByRole('radio', { name: 'Invoices' }).click();
  await captureWhen(shown(page, '$250,000.00'), 'invoices');
  await button(page, 'Upload a document').click();
  await pickFile(button(page, /Choose a file/), 'lease.docx', 'PK');
  await captureWhen(shown(page, 'isn’t a PDF'), 'upload-refused');
});

test('a document that is slow to open', async ({ world, openApp }) => {
  const page = await openApp((await givenLease(world)).tenant, { serviceWorkers: 'block' });
  await page.context().route('**/vendor/pdfjs/**', () => {});
  await page.getByRole('tab', { name: 'Documents' }).click();
  await page.getByRole('button', { name: '$1,500.00' }).click();
  await captureWhen(page.getByRole('progressbar', { name: 'Loading the pages' }), 'opening');
});
