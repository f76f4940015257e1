import { useRef, useState } from 'react';
import { toast } from '../context/toast';
import { messageFor } from '../utils/errors';

const toastError = (error) => toast(messageFor(error), 'bad');

/** `[run, busy]` for what a tap starts. A second tap is ignored meanwhile, and a failure is shown. */
export function useTask(task, onError = toastError) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      return await task(...args);
    } catch (error) {
      onError(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return [run, busy];
}
