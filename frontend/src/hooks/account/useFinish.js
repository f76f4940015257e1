import { useGoBack } from '../../components/shell/TopBar';
import { toast } from '../../context/toast';

/** `finish(message)` says that a screen's work is done, and leaves it. */
export function useFinish() {
  const goBack = useGoBack();
  return (message) => {
    toast(message);
    goBack();
  };
}
