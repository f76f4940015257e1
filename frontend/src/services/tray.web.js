const tapListeners = new Set();
const onShow = new Set();
const timers = new Set();
let unheardTap = null;

// Safari on a phone has no notifications outside an installed app, and older browsers cannot be asked.
const permissionStatus = async () =>
  'Notification' in window ? navigator.permissions?.query({ name: 'notifications' }).catch(() => null) : null;

export async function readPermission() {
  const status = await permissionStatus();
  return status ? { granted: status.state === 'granted', canAsk: status.state === 'prompt' } : null;
}

export const askPermission = () => Notification.requestPermission();

export function onPermissionChange(listener) {
  const watched = permissionStatus();
  watched.then((status) => status?.addEventListener('change', listener));
  return () => void watched.then((status) => status?.removeEventListener('change', listener));
}

export const openPermissionSettings = async () => false;

/** A browser's token comes from the push service that the adapter uses. */
export const readDeviceToken = async () => null;

function display(message) {
  const notification = new Notification(message.title, {
    body: message.body,
    tag: message.id,
    icon: '/favicon.ico',
  });
  onShow.add(notification);
  notification.onclose = () => onShow.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    unheardTap = tapListeners.size === 0 ? message : null;
    tapListeners.forEach((listener) => listener(message));
  };
}

export async function show(message, delayMs = 0) {
  if (delayMs > 0) timers.add(setTimeout(display, delayMs, message));
  else display(message);
}

/** A page is told of a push by the adapter's own connection, not by the browser. */
export const onArrival = () => () => {};

export function onTap(listener) {
  if (unheardTap) listener(unheardTap);
  unheardTap = null;
  tapListeners.add(listener);
  return () => void tapListeners.delete(listener);
}

export async function forgetAccount() {
  timers.forEach((timer) => clearTimeout(timer));
  timers.clear();
  onShow.forEach((notification) => notification.close());
}
