import { describe, expect, test } from 'vitest';
import { givenDocument, givenFile } from '../../../dev/scenarios/documents.js';
import { givenLease } from '../../../dev/scenarios/leases.js';
import { mediaContract } from '../../contracts/media.js';
import { openWorld } from '../../support/openWorld.js';

async function openLease() {
  const world = openWorld();
  const scene = await givenLease(world);
  const toldOf = async (person, kind) =>
    (await world.list('notices', { userId: person.uid, kind })).map(({ body }) => body);
  const keyInForce = async () => (await world.read(`leases/${scene.leaseId}`)).leasePdfKey;
  return { world, toldOf, keyInForce, ...scene };
}

describe('the local file store', () => {
  mediaContract(() => {
    const { media } = openWorld().services;
    return { media, upload: (key, bytes) => media.write(key, bytes.toString('base64')) };
  });
});

test('each invoice is filed as it is issued', async () => {
  const { world, leaseId } = await openLease();
  world.services.clock.stopAt('2027-02-19T15:00:00Z');
  await world.passTime();

  expect(await world.list('documents', { leaseId })).toMatchObject([
    {
      title: 'February 2027',
      group: 'invoice',
      scopeId: leaseId,
      searchTerms: { feb: true, rent: true, '2b': true },
    },
    { title: 'March 2027', source: { type: 'invoice', invoiceId: `${leaseId}_2027-03` } },
  ]);
});

test('an upload that is sent three times is listed and announced once', async () => {
  const { world, landlord, tenant, leaseId, toldOf } = await openLease();
  const fileKey = await givenFile(world, tenant, { leaseId, bytes: '%PDF-1.7' });
  const add = () => tenant.call('documents.add', { leaseId, fileKey, kind: 'other', title: ' Insurance ' });

  await Promise.all([add(), add()]);
  await add();

  expect(await world.list('documents', { kind: 'other' })).toMatchObject([
    { title: 'Insurance', fileKey, sizeBytes: 8, uploaderId: tenant.uid },
  ]);
  expect(await toldOf(landlord, 'documentAdded')).toEqual([
    'Maya Okafor added “Insurance” for Alder Court · Unit 2B.',
  ]);
  expect(await toldOf(tenant, 'documentAdded')).toEqual([]);
});

test('a replaced lease stays readable, and is back in force if its replacement is removed', async () => {
  const { world, landlord, tenant, leaseId, toldOf, keyInForce } = await openLease();
  const first = await givenDocument(world, landlord, { leaseId });
  const second = await givenDocument(world, landlord, { leaseId });

  expect(await keyInForce()).toBe(second.fileKey);
  expect(await world.read(`documents/${first.documentId}`)).toMatchObject({ inForce: false });
  expect(await world.services.media.describe(first.fileKey)).not.toBeNull();
  expect(await toldOf(tenant, 'leasePdfReplaced')).toHaveLength(1);

  await landlord.call('documents.remove', second);

  expect(await keyInForce()).toBe(first.fileKey);
  expect(await world.list('documents', { kind: 'lease' })).toMatchObject([
    { id: first.documentId, inForce: true },
  ]);
  expect(await world.services.media.describe(second.fileKey)).toBeNull();
  expect(await toldOf(tenant, 'leasePdfRemoved')).toHaveLength(1);
});

test('of leases uploaded at once, one is in force', async () => {
  const { world, landlord, leaseId, keyInForce } = await openLease();
  await Promise.all([1, 2, 3].map(() => givenDocument(world, landlord, { leaseId })));
  expect(await world.list('documents', { inForce: true })).toMatchObject([{ fileKey: await keyInForce() }]);
});

test('only one’s own, whole PDF for this lease can be attached', async () => {
  const { world, landlord, tenant, leaseId } = await openLease();
  const elsewhere = await givenLease(world, { tenant });
  const reasonFor = (fileKey, kind = 'other') =>
    tenant.call('documents.add', { leaseId, fileKey, kind, title: 'Paper' }).catch(({ reason }) => reason);

  expect(await reasonFor(await givenFile(world, landlord, { leaseId }))).toBe('forbidden');
  expect(await reasonFor(await givenFile(world, tenant, elsewhere))).toBe('forbidden');
  expect(await reasonFor(await givenFile(world, tenant, { leaseId }), 'lease')).toBe('forbidden');
  expect(await reasonFor(await givenFile(world, tenant, { leaseId, type: 'jpg' }))).toBe('invalid');
  expect(await reasonFor(`${leaseId}/${tenant.uid}/never-sent.pdf`)).toBe('file_missing');
});

test('a new name is what search finds, and an invoice can’t be edited', async () => {
  const { world, landlord, leaseId } = await openLease();
  const { documentId } = await givenDocument(world, landlord, { leaseId, kind: 'other', title: 'Scan' });

  await landlord.call('documents.rename', { documentId, title: 'House rules' });

  const { searchTerms } = await world.read(`documents/${documentId}`);
  expect([searchTerms.rules, searchTerms.alder, searchTerms.scan]).toEqual([true, true, undefined]);
  await expect(
    landlord.call('documents.remove', { documentId: `invoice_${leaseId}_2027-02` }),
  ).rejects.toMatchObject({
    reason: 'not_found',
  });
});
