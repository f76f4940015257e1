import { LIMITS } from '@doorsill/domain/limits.js';
import { useEffect } from 'react';
import { Banner, Button, Loaded, Screen } from '../../../src/components';
import { usePlan } from '../../../src/hooks/plan/usePlan';
import { useOffer, useUpgrade } from '../../../src/hooks/plan/useUpgrade';
import { useOnline } from '../../../src/hooks/useOnline';
import { joinRecords } from '../../../src/hooks/useRecords';
import { PlanBanner } from './PlanBanner';
import { PlanOffer } from './PlanOffer';

function Actions({ plan, offer }) {
  const { purchase, purchasing, restore, restoring, manage, outcome } = useUpgrade();
  const disabled = !useOnline() || purchasing || restoring;
  if (plan.active)
    return <Button kind="outline" label="Manage subscription" disabled={disabled} onPress={manage} />;
  return (
    <>
      <Banner {...outcome} />
      <Button
        label={`Subscribe for ${offer.priceText} a ${offer.period}`}
        busy={purchasing}
        disabled={disabled || plan.state === 'pending'}
        onPress={purchase}
      />
      <Button kind="plain" label="Restore purchase" busy={restoring} disabled={disabled} onPress={restore} />
    </>
  );
}

export function UpgradeScreen({ route, navigation }) {
  const both = joinRecords([usePlan(), useOffer()], (plan, offer) => ({ plan, offer }));
  const saveWaits = route.params?.next === 'save';
  const maySave = saveWaits && both.data?.plan.active;

  useEffect(() => {
    if (maySave) navigation.goBack();
  }, [maySave, navigation]);

  return (
    <Screen
      title={both.data?.plan.active ? 'Your plan' : 'Upgrade'}
      offlineNote="Changing your plan needs a connection."
      footer={both.data && <Actions {...both.data} />}
    >
      <Loaded from={both} what="the plan" block rows={3}>
        {({ plan, offer }) => (
          <>
            <PlanBanner plan={plan} />
            {saveWaits && plan.state === 'free' && (
              <Banner
                title={`You’ve used your ${LIMITS.freeProperties} free properties.`}
                message="Subscribe and we’ll add this one right away."
              />
            )}
            <PlanOffer plan={plan} offer={offer} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
