export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;

export const digitsIn = (text) => text.replace(/\D/g, '');

/** A recovery code as it was issued, "3f9a-07c2-b41e", from however it was typed. Null where it is not one. */
export function readRecoveryCode(text) {
  const code = text.toLowerCase().replace(/[\s-]/g, '').replace(/o/g, '0').replace(/[il]/g, '1');
  return /^[\da-f]{12}$/.test(code) ? code.match(/.{4}/g).join('-') : null;
}
