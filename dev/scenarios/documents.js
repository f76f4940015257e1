import { randomUUID } from 'node:crypto';
import { toFileKey } from '@doorsill/domain/documents/fileKeys.js';
import { PDFDocument, StandardFonts } from 'pdf-lib';

const LETTER = [612, 792];
const CLAUSES = [
  'The tenant pays the rent in full on or before its due day each month.',
  'The landlord keeps the heating, plumbing and wiring in good repair.',
  'The landlord gives a day’s notice before entering, except in an emergency.',
  'The tenant reports damage or a leak as soon as it is noticed.',
  'Quiet hours run from ten at night until seven in the morning.',
  'Either party gives thirty days’ written notice before the term ends.',
];

/** The bytes of a plain PDF that reads like a rental paper. */
export async function makePdf({ title = 'Residential lease', pages = 4 } = {}) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  for (let number = 1; number <= pages; number += 1) {
    const page = pdf.addPage(LETTER);
    const write = (text, y, size) => page.drawText(text, { x: 64, y, size, font });
    write(title, 710, 24);
    write(`Section ${number}`, 664, 16);
    CLAUSES.forEach((clause, index) => write(`${number}.${index + 1}  ${clause}`, 630 - index * 30, 13));
  }
  return Buffer.from(await pdf.save());
}

/** Puts a file in the store as if `person` had uploaded it, and returns its key. */
export async function givenFile(world, person, { leaseId, type = 'pdf', bytes }) {
  const key = toFileKey({ leaseId, uploaderId: person.uid, fileId: randomUUID(), type });
  await world.services.media.write(key, Buffer.from(bytes ?? (await makePdf())).toString('base64'));
  return key;
}

/** Uploads the signed lease, or with `kind: 'other'` another paper. Returns `{ documentId, fileKey }`. */
export async function givenDocument(
  world,
  person,
  { leaseId, kind = 'lease', title = 'Signed lease', bytes },
) {
  const fileKey = await givenFile(world, person, { leaseId, bytes: bytes ?? (await makePdf({ title })) });
  return { ...(await person.call('documents.add', { leaseId, fileKey, kind, title })), fileKey };
}
