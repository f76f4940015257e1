import { formatMoney } from '@doorsill/domain/money/format.js';
import { useState } from 'react';
import { Button, RadioRow, Row, RowCard, Sheet } from '../../../src/components';
import { AmountField, FormField } from '../../../src/components/form';
import { useShareForm } from '../../../src/hooks/autopay/useShareForm';

const WHOLE = { icon: 'home-outline', title: 'The whole rent', detail: 'Whatever is still open on the day' };
const SHARE = { icon: 'pie-chart-outline', title: 'My share', detail: 'The rest stays open for roommates' };

function ShareSheet({ autopayForm, onClose }) {
  const form = useShareForm(autopayForm, onClose);
  return (
    <Sheet visible title="How much to pay" onClose={onClose}>
      <RowCard role="radiogroup" aria-label="How much to pay">
        <RadioRow {...WHOLE} chosen={!form.isShare} onPress={() => form.setIsShare(false)} />
        <RadioRow {...SHARE} chosen={form.isShare} onPress={() => form.setIsShare(true)} />
      </RowCard>
      {form.isShare && (
        <FormField
          form={form}
          name="shareCents"
          as={AmountField}
          label="My share each month"
          hint="Autopay takes less if less is open, or if you’ve paid some of your share yourself."
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      )}
      <Button kind="brand" label="Use this amount" onPress={form.submit} />
    </Sheet>
  );
}

export function AutopayAmount({ form }) {
  const [open, setOpen] = useState(false);
  const { shareCents, online, busy } = form;
  const look = shareCents ? { ...SHARE, title: `${SHARE.title}: ${formatMoney(shareCents)}` } : WHOLE;
  return (
    <>
      <Row {...look} disabled={!online || busy} onPress={() => setOpen(true)} />
      {open && <ShareSheet autopayForm={form} onClose={() => setOpen(false)} />}
    </>
  );
}
