import { atomically } from '../../services/atomic.js';
import { devicePath, devicesOf } from '../../services/notices/devices.js';

const MAX_DEVICES = 10;

/** Takes the token over from whoever held it. Past the limit, the device that was seen longest ago makes way. */
export async function registerDevice(context, { token }) {
  const { uid, now } = context;
  await atomically(context, async (work) => {
    const [devices] = await Promise.all([work.query(devicesOf(context, uid)), work.get(devicePath(token))]);
    const others = devices.filter((device) => device.token !== token).sort((a, b) => b.seenAt - a.seenAt);
    for (const device of others.slice(MAX_DEVICES - 1)) work.delete(devicePath(device.token));
    work.save(devicePath(token), { userId: uid, token, seenAt: now });
  });
}
