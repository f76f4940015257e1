// Reads what was typed into the secure sheet. Only a label and a test number's behaviour leave this file.
import cardValidator from 'card-validator';
import { TEST_BANKS, TEST_CARDS } from './testNumbers.js';

const ROUTING_WEIGHTS = [3, 7, 1];

const compact = (text = '') => text.replace(/[\s-]/g, '');

/** `problems` maps each field to its message, or to false. */
export function refuseFields(problems) {
  const found = Object.entries(problems).filter(([, message]) => message);
  if (found.length > 0) throw Object.assign(new Error(found[0][1]), { fields: Object.fromEntries(found) });
}

function behaviourOf(table, digits) {
  const { number, title, ...behaviour } = Object.values(table).find((test) => test.number === digits) ?? {};
  return behaviour;
}

function readExpiry(text) {
  const [, month, year] = /^(0?[1-9]|1[0-2])\/?(?:20)?(\d\d)$/.exec(compact(text)) ?? [];
  return month ? `20${year}-${month.padStart(2, '0')}` : null;
}

function isRoutingNumber(digits) {
  const checksum = [...digits].reduce((sum, digit, index) => sum + digit * ROUTING_WEIGHTS[index % 3], 0);
  return /^\d{9}$/.test(digits) && checksum % 10 === 0;
}

export function readCard({ number, expiry, securityCode }, thisMonth) {
  const digits = compact(number);
  const { isValid, card } = cardValidator.number(digits);
  const expiresMonth = readExpiry(expiry);
  const codeLength = card?.code.size ?? 3;
  refuseFields({
    number: !isValid && 'Check the card number.',
    expiry: expiresMonth ? expiresMonth < thisMonth && 'This card has expired.' : 'Enter the date as MM/YY.',
    securityCode:
      !cardValidator.cvv(compact(securityCode), codeLength).isValid && `Enter ${codeLength} digits.`,
  });

  const { funding = 'credit', ...behaviour } = behaviourOf(TEST_CARDS, digits);
  return { kind: 'card', label: `${card.niceType} •• ${digits.slice(-4)}`, funding, expiresMonth, behaviour };
}

export function readBank({ holder = '', routingNumber, accountNumber }) {
  const digits = compact(accountNumber);
  refuseFields({
    holder: !holder.trim() && 'Enter the name on the account.',
    routingNumber: !isRoutingNumber(compact(routingNumber)) && 'Check the 9-digit routing number.',
    accountNumber: !/^\d{5,17}$/.test(digits) && 'Enter 5 to 17 digits.',
  });

  const behaviour = behaviourOf(TEST_BANKS, digits);
  return {
    kind: 'bank',
    label: `Checking •• ${digits.slice(-4)}`,
    funding: null,
    expiresMonth: null,
    behaviour,
  };
}
