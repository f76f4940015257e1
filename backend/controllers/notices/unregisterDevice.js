import { atomically } from '../../services/atomic.js';
import { devicePath, removeDevices } from '../../services/notices/devices.js';

export async function unregisterDevice(context, { token }) {
  await atomically(context, async (work) => {
    const device = await work.get(devicePath(token));
    if (device?.userId === context.uid) work.delete(devicePath(token));
  });
}

export async function unregisterAllDevices(context) {
  await removeDevices(context, context.uid);
}
