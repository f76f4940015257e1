import { describe, expect, test } from 'vitest';
import { LIMITS } from '../limits.js';
import { readFileKey, toFileKey } from './fileKeys.js';
import { formatSize, uploadProblem } from './files.js';
import { hasEveryTerm, searchTermsOf, typedTerms } from './search.js';

describe('a file key', () => {
  test('reads back as its parts', () => {
    const parts = { leaseId: 'lease-1', uploaderId: 'Rosa_1', fileId: 'a-b', type: 'pdf' };
    expect(readFileKey(toFileKey(parts))).toEqual(parts);
  });

  test.each(['../u/f.pdf', 'l/../f.pdf', 'l/u/f.exe', 'l/u/x/f.pdf', 'l/u/f.pdf\n', '', null])(
    'is not %j',
    (key) => {
      expect(readFileKey(key)).toBeNull();
    },
  );
});

describe('a picked file', () => {
  const problemWith = (start, sizeBytes) =>
    uploadProblem({ name: 'lease.pdf', type: 'pdf', sizeBytes, head: new TextEncoder().encode(start) });

  test.each([
    ['%PDF-1.7', LIMITS.pdfBytes, null],
    ['\uFEFF\n%PDF-1.4', 900, null],
    ['', 0, '“lease.pdf” is empty. Choose another file.'],
    ['<html>', 900, '“lease.pdf” isn’t a PDF. Choose another file.'],
    ['%PDF-1.7', LIMITS.pdfBytes + 1, '“lease.pdf” is 25.1 MB. Choose a PDF of at most 25 MB.'],
  ])('that starts %j and has %i bytes', (start, sizeBytes, problem) => {
    expect(problemWith(start, sizeBytes)).toBe(problem);
  });

  test('has a size in words', () => {
    expect([1, 340 * 1024, 1_250_000].map(formatSize)).toEqual(['1 KB', '340 KB', '1.2 MB']);
  });
});

describe('search', () => {
  const document = {
    searchTerms: searchTermsOf(['Renter’s authorization 租赁合同', 'Café & Söhne <A/B> · Unit 2B']),
  };

  test.each(['CAFE', ' söh  2b ', "renter's", 'renters', 'authorization', '合同', 'a/b', '&'])(
    'finds by %j',
    (typed) => {
      expect(hasEveryTerm(document, typedTerms(typed))).toBe(true);
    },
  );

  test.each(['cafe 3b', 'cafes', 'valueOf'])('does not find by %j', (typed) => {
    expect(hasEveryTerm(document, typedTerms(typed))).toBe(false);
  });

  test('leaves nothing in a term that a field path would read as syntax', () => {
    expect(typedTerms('a.b `c` [d]/*~ __name__')).toEqual(['a', 'b', 'c', 'd', 'name']);
  });
});
