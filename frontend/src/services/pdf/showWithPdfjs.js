import { withinZoomRange } from '../../utils/zoom';
import { PDFJS_FOLDER } from './loadPdfjs';

const REDRAW_AFTER_PINCH_MS = 300;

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

/** Shows a PDF in `container`, drawing pages as they come into view. A zoom of 1 fits the page's width. */
export function showWithPdfjs(pdfjs, container, { onPage, onZoom, onProblem, ...file }) {
  const closing = new AbortController();
  const { signal } = closing;
  const viewer = createViewer(pdfjs, container, signal);
  const reading = startReading(pdfjs, file);
  let fittingScale;

  function zoomTo(zoom, options) {
    viewer.updateScale({
      scaleFactor: (withinZoomRange(zoom) * fittingScale) / viewer.currentScale,
      ...options,
    });
    onZoom(withinZoomRange(zoom));
  }

  const onPinching = (origin, before, after) =>
    zoomTo((viewer.currentScale / fittingScale) * (after / before), {
      origin,
      drawingDelay: REDRAW_AFTER_PINCH_MS,
    });

  viewer.eventBus.on('pagechanging', ({ pageNumber }) => onPage(pageNumber, viewer.pagesCount));
  viewer.eventBus.on('pagesinit', () => {
    viewer.currentScaleValue = 'page-width';
    fittingScale = viewer.currentScale;
    new pdfjs.TouchManager({ container, onPinching, signal });
    onPage(1, viewer.pagesCount);
  });

  reading.promise.then(
    (pdf) => signal.aborted || [viewer, viewer.linkService].forEach((part) => part.setDocument(pdf)),
    (error) => signal.aborted || onProblem(error.name === 'PasswordException' ? 'password' : 'damaged'),
  );

  function close() {
    viewer.setDocument(null);
    closing.abort();
    reading.destroy();
  }
  return { zoomTo, close };
}
