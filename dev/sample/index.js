import { readFileSync } from 'node:fs';
import { fromRoot } from '../../scripts/paths.js';

export const LOGINS = JSON.parse(readFileSync(fromRoot('dev/logins.json'), 'utf8'));

export async function loadSampleData(world) {
  for (const { email, password, name, roles } of LOGINS) {
    await world.signUp({ email, password, displayName: name, role: roles[0] });
  }
}
