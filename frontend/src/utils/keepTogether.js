const READ_AS_ONE = / •• |\d [AP]M\b/g;

/** Keeps "Checking •• 5559" and "11:41 PM" from breaking across lines. Anything but text passes through. */
export function keepTogether(content) {
  return typeof content === 'string'
    ? content.replace(READ_AS_ONE, (words) => words.replace(/ /g, '\u00a0'))
    : content;
}
