import { toast } from '../../context/toast';
import { downloadFile, shareFile } from '../../services/fileExport';
import { useTask } from '../useTask';

/** `download` and `share` for the file, `{ uri, name, type }`, that `provide()` resolves to. */
export function useFileExport(provide) {
  const [run, busy] = useTask(async (send) => {
    const savedAs = await send(await provide());
    if (savedAs) toast(`Saved “${savedAs}”`);
  });
  return { download: () => run(downloadFile), share: () => run(shareFile), busy };
}
