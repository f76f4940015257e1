/** "2b" and "2B" name the same unit, and a search for "cafe" finds "Café". */
const plain = (name) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .toLowerCase();

/** The first name that repeats an earlier one. */
export function firstRepeat(names) {
  const keys = names.map(plain);
  return names.find((_, index) => keys.indexOf(keys[index]) < index);
}

/** Sorts as people count: 2 before 10. */
export const sortKeyOf = (name) => plain(name).replace(/\d+/g, (digits) => digits.padStart(8, '0'));

export const hasEveryWord = (text, search) =>
  plain(search)
    .split(' ')
    .every((word) => plain(text).includes(word));
