import { evenShareCents } from '@doorsill/domain/autopay/quote.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { autopayChoice } from '@doorsill/domain/schemas/autopay.js';
import { useState } from 'react';
import { useCheckedForm } from '../useCheckedForm';

/** Chooses between the whole rent and a share for the autopay form, which then asks for a new agreement. */
export function useShareForm({ lease, today, shareCents, chooseShare }, onChosen) {
  const [isShare, setIsShare] = useState(shareCents !== null);

  function finish(cents) {
    chooseShare(cents);
    onChosen();
  }

  const form = useCheckedForm({
    schema: autopayChoice,
    defaultValues: { shareCents: formatMoney(shareCents ?? evenShareCents(lease, today)) },
    askBeforeLeaving: false,
    onSubmit: (input) => finish(input.shareCents),
  });
  return { ...form, isShare, setIsShare, submit: isShare ? form.submit : () => finish(null) };
}
