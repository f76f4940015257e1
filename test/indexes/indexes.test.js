// Runs last, on the queries that the other suites made through this stack.
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { fromRoot } from '../../scripts/paths.js';
import { INDEX_USAGE_FILE } from '../support/emulator.js';

function describeIndex(collection, fields) {
  const named = fields.filter(({ fieldPath }) => fieldPath !== '__name__');
  return `${collection}: ${named.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`).join(', ')}`;
}

// A search has only equality filters, which Firestore serves by merging its single-field indexes.
const isSearch = (index) => index.includes('searchTerms.') && !index.includes('DESCENDING');

const isTheSweepTestsOwn = (index) => index.startsWith('chores:');

test('the index file has every index that the suites needed', () => {
  const needed = readFileSync(INDEX_USAGE_FILE, 'utf8')
    .trim()
    .split('\n')
    .flatMap((line) => JSON.parse(line).reports ?? [])
    .map(({ index }) => describeIndex(index.name.split('/').at(-3), index.fields));
  const { indexes } = JSON.parse(readFileSync(fromRoot('backend/firestore.indexes.json'), 'utf8'));
  const declared = indexes.map(({ collectionGroup, fields }) => describeIndex(collectionGroup, fields));

  expect(needed).toContain('payments: tenantId ASCENDING, createdAt DESCENDING');
  expect(
    [...new Set(needed)].filter(
      (index) => !declared.includes(index) && !isSearch(index) && !isTheSweepTestsOwn(index),
    ),
  ).toEqual([]);
});
