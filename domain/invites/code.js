/** Crockford's base 32, which leaves out the letters that are mistaken for digits. Twelve carry 60 bits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 12;

const WHOLE_CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

/** The code in what was typed or pasted, be it the code, its link or the whole message. Null where there is none. */
export function readInviteCode(text) {
  const code = (text.match(/\binvite\/([a-z\d-]+)/i)?.[1] ?? text)
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return WHOLE_CODE.test(code) ? code : null;
}

/** "7K3M-Q9XD-B2TR". */
export const formatInviteCode = (code) => code.match(/.{4}/g).join('-');
