import { toPdfmake } from '@doorsill/domain/papers/printing/toPdfmake.js';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import pdfMake from 'pdfmake';
import fonts from 'pdfmake/fonts/Roboto.js';

// pdf.js needs these two, which Node has from version 22.
Promise.withResolvers ??= () => {
  const settlers = {};
  const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  return { ...settlers, promise };
};
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
  return this.slice(0, length);
};

pdfMake.setFonts(fonts);
pdfMake.setUrlAccessPolicy(() => false);
pdfMake.setLocalAccessPolicy((path) => path.endsWith('.ttf'));

/** The bytes that a browser prints for a paper. A line that it would draw as a picture reads `[picture]`. */
export const printInNode = (paper, extras) =>
  pdfMake.createPdf({ ...toPdfmake(paper, () => '[picture]'), ...extras }).getBuffer();

/** The text of each page of a PDF, with single spaces. */
export async function pdfPages(bytes) {
  const loading = getDocument({ data: new Uint8Array(bytes), verbosity: 0 });
  const pdf = await loading.promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    pages.push(
      items
        .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
        .join('')
        .replace(/\s+/g, ' '),
    );
  }
  await loading.destroy();
  return pages;
}

export const paperPages = async (paper) => pdfPages(await printInNode(paper));
