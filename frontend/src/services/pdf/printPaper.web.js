import { toPdfmake } from '@doorsill/domain/papers/printing/toPdfmake.js';
import { noReply } from '../../utils/errors';
import { scratchUri } from '../scratchUris';
import { drawLine } from './drawLine.web';

export async function printPaper(paper) {
  const { pdfMake } = await import('./pdfmake.web').catch(() => Promise.reject(noReply()));
  return scratchUri(await pdfMake.createPdf(toPdfmake(paper, drawLine)).getBlob());
}
