/** `numerator / denominator` rounded half up, without leaving the integers. */
export function divideHalfUp(numerator, denominator) {
  const doubled = 2 * numerator + denominator;
  return (doubled - (doubled % (2 * denominator))) / (2 * denominator);
}

export const sumOf = (items, cents) => items.reduce((total, item) => total + cents(item), 0);
