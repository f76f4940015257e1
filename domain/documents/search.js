// Firestore has no text search, so a document stores the beginnings of its words and a query asks for one.
const LONGEST_TERM = 10;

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
  const beginnings = (letters) => letters.map((_, index) => letters.slice(0, index + 1).join(''));
  return [...new Set(lettersOfWords(texts.join(' ')).flatMap(beginnings))];
}

/** The terms that typed text asks for. The longest, which is likely the rarest, comes first. */
export const typedTerms = (text) =>
  lettersOfWords(text)
    .map((letters) => letters.join(''))
    .sort((a, b) => b.length - a.length);

export const hasEveryTerm = ({ searchTerms }, terms) => terms.every((term) => searchTerms.includes(term));
