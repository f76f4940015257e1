import { useState } from 'react';
import { makePdf } from '../../services/pdf/makePdf';
import { useFileExport } from './useFileExport';

/**
 * `{ download, share, busy, progress }` for the paper that `compose(onProgress)` gives or resolves to.
 * `progress` runs from 0 to 1 while the PDF is being made, and is null otherwise.
 */
export function usePdf(compose) {
  const [progress, setProgress] = useState(null);
  const actions = useFileExport(() => makePdf(compose, setProgress).finally(() => setProgress(null)));
  return { ...actions, progress };
}
