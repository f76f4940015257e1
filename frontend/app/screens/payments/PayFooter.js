import { formatMoney } from '@doorsill/domain/money/format.js';
import { Banner, Button, Text } from '../../../src/components';
import { useOnline } from '../../../src/hooks/useOnline';
import { messageFor } from '../../../src/utils/errors';

/** Sits beside the button, where it is seen however far the page has scrolled. */
function Obstacle({ form: { balanceChanged, acknowledge, lease, fees, refusal } }) {
  if (balanceChanged) {
    return (
      <Banner
        tone="waiting"
        icon="swap-vertical"
        title="Your balance just changed."
        message={`${lease.payableCents > 0 ? formatMoney(lease.payableCents) : 'Nothing'} is left to pay now. Check the amount before you confirm.`}
        link={{ label: 'Continue with this balance', onPress: acknowledge }}
      />
    );
  }
  if (fees.error) {
    const link = { label: 'Try again', icon: 'refresh', onPress: fees.retry };
    return (
      <Banner tone="bad" title="We couldn’t get the fee." message={messageFor(fees.error)} link={link} />
    );
  }
  return (
    refusal && (
      <Banner
        tone="waiting"
        icon="information-circle-outline"
        title="You haven’t been charged."
        message={messageFor(refusal)}
      />
    )
  );
}

/** The keyboard can cover the total block, so the fee also stands by the button. */
function footnoteFor(preview, online) {
  if (!online) return 'Paying needs a connection.';
  return preview
    ? `Includes the ${formatMoney(preview.feeCents)} fee.`
    : 'You see the exact fee before you pay.';
}

export function PayFooter({ form }) {
  const online = useOnline();
  const { preview } = form.fees;
  return (
    <>
      <Obstacle form={form} />
      {form.method ? (
        <Button
          icon="lock-closed"
          label={preview ? `Confirm and pay ${formatMoney(preview.totalCents)}` : 'Confirm and pay'}
          disabled={!form.canConfirm}
          busy={form.sending}
          onPress={form.confirm}
        />
      ) : (
        <Button
          icon="add"
          label="Add a payment method"
          disabled={!online}
          busy={form.adding}
          onPress={form.addMethod}
        />
      )}
      <Text variant="caption" center>
        {footnoteFor(preview, online)}
      </Text>
    </>
  );
}
