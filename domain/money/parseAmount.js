const AMOUNT = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;

const PROBLEMS = [
  [/^\.?$/, 'Enter an amount.'],
  [/^[-−–(]/, 'The amount can’t be negative.'],
  [/[^\d.,]/, 'Use digits only, as in 1,500.00.'],
  [/\..*[.,]/, 'Use one point, just before the cents, as in 1,500.00.'],
  [/\.\d{3}/, 'Cents have at most two digits, as in 1,500.00.'],
];
const MISPLACED_COMMA = 'Use a point for cents and commas only for thousands, as in 1,500.00.';

/** Reads typed dollars as `{ cents }`, or gives `{ problem }`. The digits never pass through a fraction. */
export function readAmount(text) {
  const figure = text
    .normalize('NFKC')
    .trim()
    .replace(/^\$\s*|\s*\$$/, '');
  const problem = PROBLEMS.find(([pattern]) => pattern.test(figure))?.[1];
  const match = AMOUNT.exec(figure);
  if (problem || !match) return { problem: problem ?? MISPLACED_COMMA };

  const [, whole, fraction = ''] = match;
  const cents = Number(whole.replaceAll(',', '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? { cents } : { problem: 'That amount is too large.' };
}

/** Cents, or null where the text is not one clear amount. */
export const parseAmount = (text) => readAmount(text).cents ?? null;
