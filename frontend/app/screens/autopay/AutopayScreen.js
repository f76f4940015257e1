import { placeOf } from '@doorsill/domain/words.js';
import { useState } from 'react';
import { EmptyState, Loaded, Screen } from '../../../src/components';
import { useAutopay } from '../../../src/hooks/autopay/useAutopay';
import { useAutopayForm } from '../../../src/hooks/autopay/useAutopayForm';
import { useMethods } from '../../../src/hooks/payments/useMethods';
import { useLease } from '../../../src/hooks/useLease';
import { joinRecords } from '../../../src/hooks/useRecords';
import { AgreementFooter, AgreementSheet, AuthorizationCard } from './Agreement';
import { AutopayDay } from './AutopayDay';
import { AutopaySwitch } from './AutopaySwitch';
import { AutopayWarnings } from './AutopayWarnings';
import { NextPayments } from './NextPayments';

const FRAME = { title: 'Autopay', offlineNote: 'Changing autopay needs a connection.' };

function AutopayForm(records) {
  const form = useAutopayForm(records);
  const [showsTerms, setShowsTerms] = useState(false);
  const showTerms = () => setShowsTerms(true);

  return (
    <Screen
      {...FRAME}
      subtitle={placeOf(form.lease)}
      footer={!form.isInForce && <AgreementFooter form={form} onShowTerms={showTerms} />}
    >
      <AutopayWarnings form={form} />
      <AutopaySwitch form={form} onTurnOn={showTerms} />
      <AutopayDay form={form} />
      <NextPayments form={form} />
      {form.isInForce && <AuthorizationCard form={form} />}
      <AgreementSheet form={form} visible={showsTerms} onClose={() => setShowsTerms(false)} />
    </Screen>
  );
}

export function AutopayScreen({ route }) {
  const { leaseId } = route.params;
  const result = joinRecords(
    [useLease(leaseId), useAutopay(leaseId), useMethods()],
    (lease, autopay, methods) => ({ lease, autopay, methods }),
  );
  const { lease, autopay } = result.data ?? {};
  if (lease && (lease.status !== 'ended' || autopay?.enabled))
    return <AutopayForm key={leaseId} {...result.data} />;

  return (
    <Screen {...FRAME} subtitle={lease && placeOf(lease)}>
      <Loaded from={result} what="autopay">
        {() => (
          <EmptyState
            icon="flag-outline"
            tone="soft"
            title="This lease has ended"
            message="Autopay is off and will charge nothing more. Anything still owed is on Home."
          />
        )}
      </Loaded>
    </Screen>
  );
}
