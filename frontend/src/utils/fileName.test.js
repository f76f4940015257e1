import { safeFileName } from './fileName';

test.each([
  ['Invoice - Café & Söhne <A/B> · Unit 2B', 'Invoice - Café & Söhne A-B - Unit 2B.pdf'],
  ['../../lease.PDF', 'lease.pdf'],
  ['a:b*c?"d"|\n', 'abcd.pdf'],
  ['rules\u202Eexe', 'rulesexe.pdf'],
  ['Lease [signed] ^2', 'Lease (signed) 2.pdf'],
  ['CON', 'Document.pdf'],
  ['🏠'.repeat(80), `${'🏠'.repeat(60)}.pdf`],
])('%j is saved as %j', (name, safe) => {
  expect(safeFileName({ name, type: 'pdf' })).toBe(safe);
});
