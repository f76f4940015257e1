import { useState } from 'react';
import { pickPdf } from '../../services/pdf/pickPdf';
import { messageFor } from '../../utils/errors';

/** `pick()` hands a fit file to `onPicked`. An unfit one sets `problem` and changes nothing else. */
export function usePdfPicker(onPicked) {
  const [problem, setProblem] = useState(null);

  // Not a `useTask`: some browsers never report a dismissed picker, which would then stay busy for good.
  function pick() {
    setProblem(null);
    pickPdf().then(
      (file) => file && onPicked(file),
      (error) => setProblem(messageFor(error)),
    );
  }
  return { pick, problem };
}
