import { noReply } from '../../utils/errors';

// Metro cannot bundle pdf.js, so the build copies it here.
export const PDFJS_FOLDER = '/vendor/pdfjs/';

const addToPage = (tag, attributes) =>
  new Promise((onload, onerror) =>
    document.head.append(Object.assign(document.createElement(tag), attributes, { onload, onerror })),
  );

const addScript = (name) => addToPage('script', { type: 'module', src: PDFJS_FOLDER + name });

async function load() {
  await Promise.all([
    addToPage('link', { rel: 'stylesheet', href: `${PDFJS_FOLDER}pdf_viewer.css` }),
    addScript('pdf.mjs').then(() => addScript('pdf_viewer.mjs')),
  ]);
  const { pdfjsLib, pdfjsViewer } = globalThis;
  pdfjsLib.GlobalWorkerOptions.workerSrc = `${PDFJS_FOLDER}pdf.worker.mjs`;
  const worker = new pdfjsLib.PDFWorker({ verbosity: pdfjsLib.VerbosityLevel.ERRORS });
  return { ...pdfjsLib, ...pdfjsViewer, worker };
}

let loading;

/** The library and its viewer parts, with one `worker` for every document. */
export function loadPdfjs() {
  loading ??= load().catch(() => {
    loading = undefined;
    throw noReply();
  });
  return loading;
}
