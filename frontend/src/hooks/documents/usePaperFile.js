import { Refusal } from '@doorsill/domain/refusal.js';
import { useMemo, useState } from 'react';
import { createPaperOpener } from '../../stores/documents/printedCopies';
import { useAnswer } from '../useAnswer';

/**
 * The PDF of a paper on show, as `{ data, error, retry, progress }`. `inputs` is a result of `useRecords`, and
 * `draw(inputs.data, onProgress)` gives the paper. One PDF stays on show while the next is made.
 */
export function usePaperFile({ paperId, name, inputs, draw }) {
  const [progress, setProgress] = useState(0);
  const [shown, setShown] = useState();
  const open = useMemo(() => createPaperOpener(paperId, name), [paperId, name]);

  // As text, so that records which arrive again unchanged start nothing.
  const text = JSON.stringify(inputs.data);
  const { reason, message } = inputs.error ?? {};
  const answer = useAnswer(
    useMemo(() => {
      if (text) return () => open((onProgress) => draw(JSON.parse(text), onProgress), setProgress);
      return reason ? () => open(() => Promise.reject(new Refusal(reason, message)), setProgress) : null;
    }, [open, draw, text, reason, message]),
  );
  if (answer.data && answer.data !== shown) setShown(answer.data);

  function retry() {
    inputs.retry();
    answer.retry();
  }
  return { data: answer.error ? undefined : shown, error: answer.error, retry, progress };
}
