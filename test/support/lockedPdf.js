import { paper, paragraph } from '@doorsill/domain/papers/kit.js';
import { printInNode } from './pdfText.js';

/** The bytes of a one-page PDF that opens only with `userPassword`. */
export const lockedPdf = (userPassword) =>
  printInNode(paper({ title: 'Policy', today: '2027-01-01', blocks: [paragraph('Behind the lock')] }), {
    userPassword,
    version: '1.7',
  });
