import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AUTH_URL, FIRESTORE_URL } from '../../dev/environment.js';
import { TEST_FOLDER } from '../../dev/launcher/testStack.js';
import { PROJECT_ID } from '../../dev/ports.js';

export const INDEX_USAGE_FILE = join(TEST_FOLDER, 'index-usage.jsonl');

const database = (projectId) => `projects/${projectId}/databases/(default)`;

export const emptyDatabase = (projectId) =>
  fetch(`${FIRESTORE_URL}/emulator/v1/${database(projectId)}/documents`, { method: 'DELETE' });

export const removeLogins = () =>
  fetch(`${AUTH_URL}/emulator/v1/projects/${PROJECT_ID}/accounts`, { method: 'DELETE' });

/** The emulator runs queries that production refuses for want of an index, but it lists what they needed. */
export async function noteIndexUsage(projectId) {
  const url = `${FIRESTORE_URL}/emulator/v1/projects/${projectId}:indexUsage?database=${database(projectId)}`;
  await appendFile(INDEX_USAGE_FILE, `${JSON.stringify(await (await fetch(url)).json())}\n`);
}
