import { PDFJS_FOLDER } from './loadPdfjs';
import { controlZoom } from './pdfjsZoom';

function createViewer(pdfjs, container, abortSignal) {
  const eventBus = new pdfjs.EventBus();
  const linkService = new pdfjs.PDFLinkService({ eventBus, externalLinkTarget: pdfjs.LinkTarget.BLANK });
  const viewer = new pdfjs.PDFViewer({
    container,
    eventBus,
    linkService,
    abortSignal,
    imageResourcesPath: `${PDFJS_FOLDER}images/`,
    // Form fields are drawn but take no input, since nothing typed into them would be kept.
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
  });
  linkService.setViewer(viewer);
  return viewer;
}

const startReading = (pdfjs, { uri, password }) =>
  pdfjs.getDocument({
    url: uri,
    password,
    worker: pdfjs.worker,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
    cMapUrl: `${PDFJS_FOLDER}cmaps/`,
    iccUrl: `${PDFJS_FOLDER}iccs/`,
    standardFontDataUrl: `${PDFJS_FOLDER}standard_fonts/`,
    wasmUrl: `${PDFJS_FOLDER}wasm/`,
  });

/** Shows a PDF in `container`, drawing pages as they come into view. */
export function showWithPdfjs(pdfjs, container, { onPage, onZoom, onProblem, ...file }) {
  const closing = new AbortController();
  const { signal } = closing;
  const viewer = createViewer(pdfjs, container, signal);
  const reading = startReading(pdfjs, file);
  const report = (error) =>
    signal.aborted || onProblem(error?.name === 'PasswordException' ? 'password' : 'damaged');
  let zoomTo;

  viewer.eventBus.on('pagechanging', ({ pageNumber }) => onPage(pageNumber, viewer.pagesCount));
  viewer.eventBus.on('pagesinit', () => {
    zoomTo = controlZoom(pdfjs, viewer, { onZoom, signal });
    container.scrollTop = 0;
    onPage(1, viewer.pagesCount);
  });

  function show(pdf) {
    if (signal.aborted) return;
    viewer.setDocument(pdf);
    viewer.linkService.setDocument(pdf);
    return viewer.pagesPromise;
  }
  reading.promise.then(show).catch(report);

  function close() {
    viewer.setDocument(null);
    closing.abort();
    reading.destroy();
  }
  return { zoomTo: (zoom) => zoomTo(zoom), close };
}
