import { replaceSavedCopy } from '../../services/mediaStore';
import { makePdf } from '../../services/pdf/makePdf';
import { printPaper } from '../../services/pdf/printPaper';
import { savedFileUri } from '../../services/savedFiles';

export const PRINTED_FOLDER = 'printed';

export const printedKey = (paperId) => `${PRINTED_FOLDER}/${paperId}.pdf`;

/**
 * Gives `open(compose, onProgress)` for one paper on show. It prints again only when the paper reads
 * differently. It keeps each print, and falls back on the last when the paper's data is out of reach.
 */
export function createPaperOpener(paperId, name) {
  const key = printedKey(paperId);
  let last = {};

  async function print(paper) {
    const text = JSON.stringify(paper);
    if (text === last.text) return last.uri;
    const uri = await printPaper(paper);
    last = { text, uri };
    // A full disk costs only the offline copy.
    await replaceSavedCopy(key, uri).catch(() => {});
    return uri;
  }

  async function lastPrint(error) {
    const uri = error.reason === 'no_reply' && (await savedFileUri(key));
    if (!uri) throw error;
    return { uri, name, type: 'pdf' };
  }

  return (compose, onProgress) => makePdf(compose, onProgress, print).catch(lastPrint);
}
