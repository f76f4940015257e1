import { createHash } from 'node:crypto';

/** Random choices that depend on `name` alone, so that one step's outcome does not shift the next step's draws. */
export function diceFor(...name) {
  let draws = 0;
  const fraction = () =>
    createHash('sha256')
      .update([...name, (draws += 1)].join())
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));
  const pick = (items) => items[between(0, items.length - 1)];
  return {
    between,
    pick,
    chance: (probability) => fraction() < probability,
    /** A key of `{ key: weight }`. */
    weighted: (weights) => pick(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
  };
}
