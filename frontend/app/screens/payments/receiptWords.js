import { isRemainder } from '@doorsill/domain/ledger/invoices.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { creditOf } from '@doorsill/domain/payments/amounts.js';
import { failureFor } from '@doorsill/domain/payments/failures.js';

const refundNote = ({ refundedCents, methodLabel, recorded }) =>
  recorded
    ? `Your landlord recorded paying ${formatMoney(refundedCents)} back to you.`
    : `${formatMoney(refundedCents)} was refunded to ${methodLabel}, and can take up to 10 business days to show. The fee isn’t refunded.`;

function afterword(payment) {
  if (payment.refundedCents > 0) return refundNote(payment);
  if (creditOf(payment) > 0) return `${formatMoney(creditOf(payment))} became credit toward your next rent.`;
  const short = payment.allocations.find(({ stillOwedCents }) => stillOwedCents > 0);
  if (!short) return null;
  const left = `This left ${formatMoney(short.stillOwedCents)} to pay on ${short.label}`;
  return isRemainder(short.stillOwedCents) ? `${left}, which joins your next payment.` : `${left}.`;
}

function paidTitle({ allocations, amountCents, refundedCents }) {
  const [first, ...others] = allocations;
  if (!first) return `You paid ${formatMoney(amountCents)} ahead`;
  const clearedOneCharge = others.length === 0 && first.stillOwedCents === 0 && refundedCents === 0;
  return clearedOneCharge ? `${first.label} is paid` : `You paid ${formatMoney(amountCents)}`;
}

const WORDS = {
  pending: ({ nextAction }) =>
    nextAction
      ? {
          icon: 'shield-checkmark',
          title: 'Your bank needs your approval',
          message:
            'Nothing is charged until you approve. If you don’t within 30 minutes, the payment is cancelled.',
        }
      : {
          title: 'We’re checking your payment',
          message:
            'The processor hasn’t answered yet. Don’t pay again: we’ll tell you here and in your inbox how it ends.',
        },
  processing: ({ methodKind }) => ({
    title: 'Your payment is on its way',
    message:
      methodKind === 'bank'
        ? 'A bank transfer takes up to 5 business days to clear. What it covers isn’t late meanwhile, and we’ll tell you when it lands.'
        : 'Your card is being charged. This usually takes a few seconds, and you don’t have to wait here.',
  }),
  succeeded: (payment) => ({ title: paidTitle(payment), message: afterword(payment) }),
  failed({ failure, autopay, reversal }) {
    if (reversal) {
      return {
        title: 'Your landlord reversed this payment',
        message: `It no longer counts as paid. Their reason: ${reversal.reason}`,
      };
    }
    const { reason, advice } = failureFor(failure.code);
    if (failure.returned) {
      return {
        title: 'Your bank returned this payment',
        message: `It no longer counts as paid. ${reason} ${advice}`,
      };
    }
    const noRetry = autopay ? ' Autopay won’t try this one again.' : '';
    return {
      title: 'This payment didn’t go through',
      message: `${reason} You weren’t charged.${noRetry} ${advice}`,
    };
  },
  refunded: (payment) => ({ title: 'This payment was refunded', message: refundNote(payment) }),
};

/** A payment's state as `{ title, message }`, with what to do next. It says paid only once the money has cleared. */
export const receiptWords = (payment) => WORDS[payment.status](payment);
