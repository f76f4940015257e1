import { formatDate } from '@doorsill/domain/calendar/format.js';
import { describeLateFee } from '@doorsill/domain/leases/lateFees.js';
import { NOTICE_DAYS } from '@doorsill/domain/leases/rentChange.js';
import { Text } from '../../../src/components';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useLateFeeForm } from '../../../src/hooks/leases/useLateFeeForms';
import { LateFeeFields } from './LateFeeFields';
import { leaseFormScreen } from './leaseFormScreen';
import { WhatHappensNext } from './WhatHappensNext';

function whenItApplies(lateFee, from) {
  if (!lateFee) return 'Fees that were already charged stay until you waive them.';
  if (!from) return 'Your tenant sees this on the invite.';
  return `It applies to rent due from ${formatDate(from, 'medium')}, after ${NOTICE_DAYS} days’ notice. Earlier rent gets no new fee.`;
}

function LateFeeForm({ bar, lease }) {
  const { form, from } = useLateFeeForm(lease);
  const { isDirty } = form.formState;
  const lateFee = form.input?.lateFee;
  return (
    <FormScreen {...bar} form={form} submit={{ label: 'Save late fee', ...(!isDirty && { disabled: true }) }}>
      <LateFeeFields form={form} />
      {isDirty && form.input ? (
        <WhatHappensNext note={whenItApplies(lateFee, from)}>
          <Text variant="strong">{lateFee ? describeLateFee(lateFee) : 'No late fee from now on'}</Text>
        </WhatHappensNext>
      ) : (
        <Text variant="caption">
          A month’s rent gets one fee at most, and none while its payment is on its way. You can waive any
          fee.
        </Text>
      )}
    </FormScreen>
  );
}

export const LateFeeScreen = leaseFormScreen('Late fee', LateFeeForm);
