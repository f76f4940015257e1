/** "2b" and "2B" name the same unit. */
const keyOf = (label) => label.replace(/\s+/g, ' ').toLowerCase();

/** The first label that repeats an earlier one. */
export function firstRepeat(labels) {
  const seen = new Set();
  return labels.find((label) => seen.size === seen.add(keyOf(label)).size);
}

/** Sorts as people count: 2 before 10. */
export const sortKeyOf = (label) => keyOf(label).replace(/\d+/g, (digits) => digits.padStart(8, '0'));
