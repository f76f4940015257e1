import { build } from 'esbuild';
import { AUTH_URL, FUNCTIONS_URL } from '../../dev/environment.js';
import { givenLease } from '../../dev/scenarios/leases.js';
import { fromRoot } from '../../scripts/paths.js';
import { mediaStoreContract } from '../contracts/mediaStore.js';
import { test } from '../support/browser.js';

async function passwordToken({ email, password }) {
  const response = await fetch(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email, password, returnSecureToken: true }),
    },
  );
  return (await response.json()).idToken;
}

async function bundleLocalStore() {
  const { outputFiles } = await build({
    entryPoints: [fromRoot('dev/app/media/mirroredStore.js')],
    resolveExtensions: ['.web.js', '.js'],
    globalName: 'localStore',
    bundle: true,
    write: false,
  });
  return outputFiles[0].text;
}

test('the local MediaStore keeps the contract', async ({ world, openApp }) => {
  const content = await bundleLocalStore();
  async function withDevice(person) {
    const device = await openApp();
    await device.goto('/metadata.json');
    await device.addScriptTag({ content });
    await device.evaluate(
      ([token, mirrorUrl]) => {
        window.mediaStore = window.localStore.createMirroredStore({ idToken: async () => token, mirrorUrl });
      },
      [await passwordToken(person), `${FUNCTIONS_URL}/mediaMirror`],
    );
    return { uid: person.uid, device };
  }

  const { landlord, tenant, leaseId } = await givenLease(world);
  const stranger = await world.signUp({ role: 'landlord', displayName: 'Owen Pryce' });
  const withoutCode = await world.signUp({ role: 'tenant', displayName: 'Noor Haddad' });
  await world.db.doc(`leases/${leaseId}`).update({ memberIds: [landlord.uid, tenant.uid, withoutCode.uid] });
  await world.db.doc(`users/${withoutCode.uid}`).update({ twoFactorKey: 'a-key-that-a-password-lacks' });

  const [uploader, reader, ...outsiders] = await Promise.all(
    [landlord, tenant, stranger, withoutCode].map(withDevice),
  );
  await mediaStoreContract({ leaseId, uploader, reader, outsiders });
});
