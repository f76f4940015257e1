import { useStore } from 'zustand';
import { toast } from '../../context/toast';
import { openPermissionSettings } from '../../services/tray';
import {
  closePrompt,
  permissionStore,
  promptStore,
  requestPermission,
} from '../../stores/notices/permission';
import { useTask } from '../useTask';

async function leadToSettings() {
  if (await openPermissionSettings()) return;
  toast('Choose the icon beside the address, then allow notifications for this site.', 'brand', {
    title: 'This is set in your browser',
    icon: 'settings-outline',
  });
}

function statusOf(permission, answered) {
  if (!permission) return null;
  if (permission.granted) return 'granted';
  return permission.canAsk && !answered ? 'unasked' : 'refused';
}

/** `status` is `granted`, `unasked`, `refused` or null. `turnOn` asks where the system still may, or opens settings. */
export function usePushPermission() {
  const { permission } = useStore(permissionStore);
  const { answered } = useStore(promptStore);
  const canAsk = Boolean(permission?.canAsk);
  const [turnOn, busy] = useTask(canAsk ? requestPermission : leadToSettings);
  return { status: statusOf(permission, answered), canAsk, turnOn, busy, decline: closePrompt };
}
