import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AUTH_URL } from '../environment.js';
import { PROJECT_ID } from '../ports.js';

/** The Auth emulator's import revokes every token. This puts back each login's own `validSince`. */
export async function restoreSessions(dataFolder) {
  const { users } = JSON.parse(await readFile(join(dataFolder, 'auth_export/accounts.json'), 'utf8'));
  for (const { localId, validSince = '1' } of users) {
    await fetch(`${AUTH_URL}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`, {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ localId, validSince }),
    });
  }
}
