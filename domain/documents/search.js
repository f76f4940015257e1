// Firestore has no text search, so a document stores the beginnings of its words as the keys of a map.
// A query can then ask for several at once, and needs no composite index.
const LONGEST_TERM = 10;
const MOST_TYPED_TERMS = 8;

// Chinese, Japanese and Thai are written without spaces, so each of their characters counts as a word.
const WORD = /[\u0E00-\u0E7F\u3040-\u9FFF]|(?:(?![\u0E00-\u0E7F\u3040-\u9FFF])[\p{L}\p{N}])+/gu;

function lettersOfWords(text) {
  const plain = text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
  return (plain.match(WORD) ?? []).map((word) => [...word].slice(0, LONGEST_TERM));
}

/** What a document with these `texts` can be found by. */
export function searchTermsOf(texts) {
  const beginnings = (letters) => letters.map((_, index) => [letters.slice(0, index + 1).join(''), true]);
  return Object.fromEntries(lettersOfWords(texts.join(' ')).flatMap(beginnings));
}

export const typedTerms = (text) =>
  [...new Set(lettersOfWords(text).map((letters) => letters.join('')))].slice(0, MOST_TYPED_TERMS);

export const hasEveryTerm = ({ searchTerms }, terms) => terms.every((term) => searchTerms[term] === true);
