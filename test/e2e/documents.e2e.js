import { PAGE } from '@doorsill/domain/papers/look.js';
import { splitTables } from '@doorsill/domain/papers/printing/splitTables.js';
import { toHtml } from '@doorsill/domain/papers/printing/toHtml.js';
import { givenDocument, makePdf } from '../../dev/scenarios/documents.js';
import { givenLease } from '../../dev/scenarios/leases.js';
import { givenMethod, givenPaid } from '../../dev/scenarios/payments.js';
import { expect, goOffline, goOnline, shown, test } from '../support/browser.js';
import { button } from '../support/controls.js';
import { downloadFrom, drawnPage, openDocuments, pickFile, savedFileCount } from '../support/documents.js';
import { lockedPdf } from '../support/lockedPdf.js';
import { pdfPages } from '../support/pdfText.js';
import { AWKWARD_NAME, expectWholeTable, numberedPayments, PAPERS } from '../support/samplePapers.js';

const giveShareSheet = (page) =>
  page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [{ name, type, size }] }) =>
      void (window.shared = { name, type, size });
  });

test('acceptance 10: the tenant opens and shares the lease that the landlord uploaded', async ({
  world,
  openApp,
}) => {
  const { landlord, tenant } = await givenLease(world, { name: AWKWARD_NAME });
  const [rosa, maya] = await Promise.all([openApp(landlord), openApp(tenant)]);
  const lease = await makePdf({ pages: 30 });
  await openDocuments(maya);
  await openDocuments(rosa);

  await button(rosa, 'Upload a document').click();
  await rosa.getByRole('radio', { name: 'Signed lease' }).click();
  await pickFile(button(rosa, /Choose a file/), 'holiday.pdf', 'GIF89a');
  await expect(shown(rosa, '“holiday.pdf” isn’t a PDF.')).toBeVisible();
  await expect(rosa.getByRole('textbox', { name: 'Name' })).toHaveValue('Signed lease');
  await pickFile(button(rosa, /Choose a file/), 'scan.pdf', lease);
  await expect(shown(rosa, 'Maya Okafor will be told')).toBeVisible();
  const sent = expect(rosa.getByRole('progressbar', { name: 'Upload progress' })).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
  await rosa.context().route('**/rentals', (route) => sent.then(() => route.continue()));
  await button(rosa, 'Upload').click();
  await sent;

  await button(maya, /Signed lease.*saved on this phone/).click();
  await expect(shown(maya, 'Page 1 of 30')).toBeVisible();
  await expect(drawnPage(maya)).toContainText('Residential lease');
  await expect(drawnPage(maya, 30)).toHaveCount(0);
  await expect(button(maya, 'Edit document')).toHaveCount(0);

  const name = 'Signed lease - Café & Söhne A-B - Unit 2B.pdf';
  expect(await downloadFrom(button(maya, 'Share'))).toEqual({ name, bytes: lease });
  await giveShareSheet(maya);
  await button(maya, 'Share').click();
  await expect
    .poll(() => maya.evaluate(() => window.shared))
    .toEqual({ name, type: 'application/pdf', size: lease.length });

  const widthOfPage = async () => (await drawnPage(maya).locator('..').boundingBox()).width;
  await maya.setViewportSize({ width: 320, height: 640 });
  await expect.poll(widthOfPage).toBeLessThan(320);
  await button(maya, 'Zoom in').click();
  await expect.poll(widthOfPage).toBeGreaterThan(400);
  await maya
    .getByRole('document', { name: 'Signed lease' })
    .evaluate((pages) => pages.scrollTo(0, pages.scrollHeight));
  await expect(drawnPage(maya, 30)).toContainText('Section 30');
  await expect(shown(maya, 'Page 30 of 30')).toBeVisible();

  await button(rosa, /^Signed lease/).click();
  await button(rosa, 'Edit document').click();
  await button(rosa, 'Rename').click();
  await rosa.getByRole('textbox', { name: 'Name' }).fill('Lease for this year');
  await button(rosa, 'Save name').click();
  await expect(maya.getByRole('heading', { name: 'Lease for this year' })).toBeVisible();

  await button(rosa, 'Edit document').click();
  await button(rosa, 'Remove').click();
  await button(rosa, 'Remove document').click();
  await expect(shown(rosa, 'Document removed')).toBeVisible();
  await expect(shown(maya, 'This is no longer available.')).toBeVisible();
});

test('documents work after going offline and reloading, and leave with a sign-out', async ({
  world,
  openApp,
}) => {
  await world.services.clock.runFrom('2027-01-15T15:00:00Z');
  const tenant = await world.signUp({ role: 'tenant', displayName: '王秀英' });
  const { landlord, leaseId } = await givenLease(world, { tenant, name: AWKWARD_NAME });
  await givenDocument(world, landlord, { leaseId });
  await givenDocument(world, landlord, { leaseId, kind: 'other', title: 'House rules' });
  await givenPaid(world, tenant, {
    leaseId,
    methodId: await givenMethod(world, tenant, 'card'),
    amountCents: 100000,
  });
  const page = await openApp(tenant);
  await expect.poll(() => savedFileCount(page)).toBe(1);
  await page.waitForFunction(() =>
    ['House rules', 'invoice_', 'sourceIds'].every((word) => JSON.stringify(localStorage).includes(word)),
  );

  await goOffline(page);
  await page.reload();
  await openDocuments(page);
  await expect(button(page, /House rules.*Needs a connection/)).toBeVisible();
  await button(page, /Signed lease/).click();
  await expect(drawnPage(page)).toContainText('Section 1');
  await button(page, 'Back').click();

  await button(page, /February 2027.*Partly paid/).click();
  const invoice = await downloadFrom(button(page, 'Save'));
  const [text] = await pdfPages(invoice.bytes);
  expect(text).toContain(AWKWARD_NAME);
  expect(text).toContain('Balance due $500.00');
  expect(invoice.bytes.includes('/Subtype /Image'), 'a picture of the name that the font lacks').toBe(true);

  await page.goto('/year-summary/2027');
  await expect(drawnPage(page)).toContainText('$1,000.00');

  await page.goto('/documents');
  await button(page, 'Upload a document').click();
  await pickFile(button(page, /Choose a file/), 'Renters_insurance.pdf', await makePdf());
  await button(page, 'Upload').click();
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await expect(page).toHaveURL('/documents');
  await page.reload();
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await goOnline(page);
  await expect(button(page, /Renters insurance.*saved on this phone/)).toBeVisible();
  expect(await world.list('documents', { uploaderId: tenant.uid })).toHaveLength(1);

  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => savedFileCount(page)).toBe(0);
});

test('search and filters reach every page, and locked and damaged files explain themselves', async ({
  world,
  openApp,
}) => {
  await world.services.clock.runFrom('2025-01-15T15:00:00Z');
  const { landlord, leaseId } = await givenLease(world);
  await world.services.clock.runFrom('2027-01-15T15:00:00Z');
  await world.passTime();
  await givenLease(world, { landlord, name: 'Mill Storage' });
  await givenDocument(world, landlord, {
    leaseId,
    kind: 'other',
    title: 'Policy',
    bytes: await lockedPdf('sesame'),
  });
  await givenDocument(world, landlord, {
    leaseId,
    kind: 'other',
    title: 'Torn',
    bytes: '%PDF-1.7 and no more',
  });
  const page = await openApp(landlord);
  const invoices = button(page, /^[A-Z][a-z]+ 20\d\d/);
  await openDocuments(page);

  await page.getByRole('textbox', { name: 'Search documents' }).fill('FEB 2025');
  await expect(invoices).toHaveText([/February 2025/]);
  await button(page, 'Clear search').click();
  await page.getByRole('radio', { name: 'Mill Storage' }).click();
  await expect(invoices).toHaveText([/February 2027.*Mill Storage/]);
  await page.getByRole('radio', { name: 'All properties' }).click();

  await button(page, /^Policy/).click();
  const password = page.getByLabel('PDF password');
  await password.fill('guess');
  await button(page, 'Open').click();
  await expect(shown(page, 'That password didn’t open it.')).toBeVisible();
  await password.fill('sesame');
  await button(page, 'Open').click();
  await expect(drawnPage(page)).toContainText('Behind the lock');
  await button(page, 'Back').click();
  await button(page, /^Torn/).click();
  await expect(shown(page, 'This PDF is damaged')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'See all: Invoices').click();
  await expect(async () => {
    await invoices.last().scrollIntoViewIfNeeded();
    expect(await invoices.last().innerText()).toContain('February 2025');
  }).toPass({ intervals: [100] });
});

test('the page that a phone prints holds every row, with a header on each sheet', async ({ openApp }) => {
  const page = await openApp();
  const paper = PAPERS.year(numberedPayments(150));

  for (const layout of [paper, splitTables(paper)]) {
    await page.setContent(toHtml(layout, { pageMargin: PAGE.margin }));
    const pages = await pdfPages(await page.pdf({ preferCSSPageSize: true }));
    expect(pages[0]).toContain(AWKWARD_NAME);
    expectWholeTable(expect, pages);
  }
});
