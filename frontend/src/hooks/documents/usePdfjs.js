import { useEffect, useImperativeHandle, useRef } from 'react';
import { loadPdfjs } from '../../services/pdf/loadPdfjs';
import { showWithPdfjs } from '../../services/pdf/showWithPdfjs';
import { useAnswer } from '../useAnswer';

/** Shows a PDF in the element that takes the `container` ref. `library` tells how the loading of pdf.js went. */
export function usePdfjs({ ref, uri, password, onPage, onZoom, onProblem }) {
  const library = useAnswer(loadPdfjs);
  const container = useRef();
  const view = useRef();

  useEffect(() => {
    if (!library.data) return;
    view.current = showWithPdfjs(library.data, container.current, {
      uri,
      password,
      onPage,
      onZoom,
      onProblem,
    });
    return view.current.close;
  }, [library.data, uri, password, onPage, onZoom, onProblem]);

  useImperativeHandle(ref, () => ({ zoomTo: (zoom) => view.current.zoomTo(zoom) }));

  return { container, library };
}
