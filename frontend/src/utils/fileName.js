import sanitize from 'sanitize-filename';

// At up to four bytes each, this many characters and an ending fit a file system's 255 bytes.
const MAX_CHARACTERS = 60;

// expo-file-system leaves these unescaped in a file's address, which Android then cannot parse.
const STAND_INS = { '[': '(', ']': ')', '^': '' };

/** A name that any system takes, as close as can be to `name`. */
export function safeFileName({ name, type }) {
  const tidy = sanitize(name.replace(/[/\\·]/g, '-').replace(/[\u202A-\u202E\u2066-\u2069]/g, ''))
    .replace(new RegExp(`\\.${type}$`, 'i'), '')
    .replace(/[[\]^]/g, (character) => STAND_INS[character])
    .replace(/\s+/g, ' ')
    .replace(/^[-. ]+/, '');
  return `${[...tidy].slice(0, MAX_CHARACTERS).join('').trim() || 'Document'}.${type}`;
}
