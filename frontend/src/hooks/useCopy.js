import { setStringAsync } from 'expo-clipboard';
import { toast } from '../context/toast';
import { useTask } from './useTask';

/** `copy(text, confirmation)` puts text on the clipboard and says so. A browser may refuse. */
export function useCopy() {
  const [copy] = useTask(async (text, confirmation) => {
    if (await setStringAsync(text)) toast(confirmation);
    else toast('We couldn’t copy that. Select the text to copy it.', 'bad');
  });
  return copy;
}
