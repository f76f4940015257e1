import { SECOND } from '@doorsill/domain/durations.js';
import { call } from '../../services/api';
import { push } from '../../services/push';
import { forgetAccount } from '../../services/tray';
import { onBackOnline } from '../connection';
import { accountStore } from '../savedStore';
import { loginChangesStore } from '../session';
import { permissionStore, watchPermission } from './permission';

const SIGN_OUT_PATIENCE = 3 * SECOND;

const tokenStore = accountStore('pushToken', { token: null });

let isRegistered = false;
let lastStep = Promise.resolve();

/** Steps must not overtake each other. One that fails is made again at the next return to the app or the network. */
const inTurn = (step) => (lastStep = lastStep.then(step).catch(() => {}));

async function replaceToken(token) {
  const held = tokenStore.getState().token;
  if (token === held && isRegistered) return;

  isRegistered = false;
  if (held && held !== token) await call('notices.unregisterDevice', { token: held });
  tokenStore.setState({ token });
  if (token) await call('notices.registerDevice', { token });
  isRegistered = true;
}

/** Keeps the server in step with this device's permission and token. Returns the way to stop. */
export function keepDeviceRegistered() {
  const register = () => inTurn(async () => replaceToken(await push.register()));

  // A new password or two-factor key drops every device of the account, this one too.
  function registerAgain() {
    inTurn(() => (isRegistered = false));
    register();
  }

  isRegistered = false;
  const stops = [
    permissionStore.subscribe(register),
    loginChangesStore.subscribe(registerAgain),
    onBackOnline(register),
    watchPermission(),
  ];
  return () => stops.forEach((stop) => stop());
}

/** To be called while still signed in. It never fails, and a dead connection holds it up only briefly. */
export function unregisterDevice() {
  const leaving = Promise.all([inTurn(() => replaceToken(null)), forgetAccount()]);
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, SIGN_OUT_PATIENCE);
    leaving.then(() => resolve(clearTimeout(timer)));
  });
}
