import { readdirSync, readFileSync } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { fromRoot } from '../../scripts/paths.js';
import { COLLECTIONS } from './collectionRows.js';
import { ANYONE } from './support/actors.js';
import { isAllowed, openDatabase, RULES } from './support/database.js';

const IN_RULES = /match \/(?!databases)(\w+)\//g;
const IN_SOURCE =
  /collection(?:\(|: )'(\w+)'|(?:\.(?:create|save|update|doc)\(|(?:path|_PATH) =.*?)\s*[`'](\w+)\//gi;

const { clients, arrange, close } = await openDatabase();
afterAll(close);

const namesIn = (text, pattern) => [...text.matchAll(pattern)].map(([, first, second]) => first ?? second);

const backendSources = () =>
  readdirSync(fromRoot('backend'), { recursive: true })
    .filter((file) => /^(?!node_modules).*(?<!\.test)\.js$/.test(file))
    .map((file) => readFileSync(fromRoot('backend', file), 'utf8'));

test('every collection in the rules or the server’s code has a row', () => {
  const used = backendSources().flatMap((source) => namesIn(source, IN_SOURCE));

  expect(used).toEqual(expect.arrayContaining(['ledger', 'devices', 'rateLimits']));
  expect([...namesIn(RULES, IN_RULES), ...used].filter((name) => !COLLECTIONS[name])).toEqual([]);
});

/** Those who must be refused go first and together. Then the others go, each finding the records as they were. */
async function expectOnly(allow = [], what, records, request) {
  const turns = [ANYONE.filter((actor) => !allow.includes(actor)), ...allow.map((actor) => [actor])];
  const allowed = [];
  for (const actors of turns) {
    await arrange(records);
    const verdicts = await Promise.all(actors.map((actor) => isAllowed(request(clients[actor]))));
    allowed.push(...actors.filter((_, index) => verdicts[index]));
  }
  expect.soft(allowed, `who may ${what}`).toEqual(allow);
}

const ROWS = Object.entries(COLLECTIONS).flatMap(([name, rows]) => [rows].flat().map((row) => [name, row]));

test.each(ROWS)('%s', async (name, { parent = '', id = 'record', record, written = record, ...row }) => {
  const path = `${parent}${name}/${id}`;
  const present = { [path]: record };
  const all = (db) => db.collection(parent + name);
  const fromServer = { source: 'server' };

  await expectOnly(row.get, 'get', present, (db) => db.doc(path).get(fromServer));
  await expectOnly(row.listAll, 'list all', present, (db) => all(db).get(fromServer));
  for (const { where, allow } of row.list ?? []) {
    const query = (db) => all(db).where(...where);
    await expectOnly(allow, `list where ${where.join(' ')}`, present, (db) => query(db).get(fromServer));
  }
  await expectOnly(row.create, 'create', { [path]: null }, (db) => db.doc(path).set(written));
  await expectOnly(row.update, 'update', present, (db) => db.doc(path).update(written));
  await expectOnly(row.delete, 'delete', present, (db) => db.doc(path).delete());
});
