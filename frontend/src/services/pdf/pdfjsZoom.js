import { MIN_ZOOM, withinZoomRange } from '../../utils/zoom';

const REDRAW_AFTER_PINCH_MS = 300;
const TOUCH_EVENTS = ['touchstart', 'touchmove', 'touchend', 'touchcancel'];

/** Fits the pages to the viewer's width, now and when that changes, and follows a pinch. Returns `zoomTo`. */
export function controlZoom(pdfjs, viewer, { onZoom, signal }) {
  const { container } = viewer;
  let fitted = {};

  function fit() {
    // A screen that another covers has no width.
    if ([0, fitted.width].includes(container.offsetWidth)) return;
    viewer.currentScaleValue = 'page-width';
    fitted = { width: container.offsetWidth, scale: viewer.currentScale };
    onZoom(MIN_ZOOM);
  }

  function zoomTo(wanted, options) {
    const zoom = withinZoomRange(wanted);
    viewer.updateScale({ scaleFactor: (zoom * fitted.scale) / viewer.currentScale, ...options });
    onZoom(zoom);
  }

  const onPinching = (origin, before, after) =>
    zoomTo((viewer.currentScale / fitted.scale) * (after / before), {
      origin,
      drawingDelay: REDRAW_AFTER_PINCH_MS,
    });

  new pdfjs.TouchManager({ container, onPinching, signal });
  // pdf.js swallows part of a pinch, and the rest alone would confuse React Native's touch tracking.
  for (const type of TOUCH_EVENTS)
    container.addEventListener(type, (event) => event.stopPropagation(), { signal, passive: true });

  const resizing = new ResizeObserver(fit);
  resizing.observe(container);
  signal.addEventListener('abort', () => resizing.disconnect());
  fit();
  return zoomTo;
}
