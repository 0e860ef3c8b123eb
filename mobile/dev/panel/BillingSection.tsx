import type { ReactElement } from 'react';

import type { DevControls } from '../devControls';
import { PanelButton, PanelSection } from './PanelSection';
import { usePolledValue } from './usePolledValue';

const PURCHASE_BEHAVIOURS = [
  'succeed',
  'cancel',
  'fail',
  'defer',
  'hang',
] as const;
const PLANS_BEHAVIOURS = ['succeed', 'fail', 'hang'] as const;

export function BillingSection({
  controls: { billing, push },
}: {
  controls: DevControls;
}): ReactElement {
  const behaviours = usePolledValue(() => billing.behaviours);

  return (
    <>
      <PanelSection title='Next purchase'>
        {PURCHASE_BEHAVIOURS.map((purchase) => (
          <PanelButton
            key={purchase}
            label={purchase}
            isSelected={purchase === behaviours.purchase}
            onPress={() => billing.setBehaviours({ purchase })}
          />
        ))}
      </PanelSection>
      <PanelSection title='Plan list'>
        {PLANS_BEHAVIOURS.map((getPlans) => (
          <PanelButton
            key={getPlans}
            label={getPlans}
            isSelected={getPlans === behaviours.getPlans}
            onPress={() => billing.setBehaviours({ getPlans })}
          />
        ))}
      </PanelSection>
      <PanelSection title='Store subscription (after a purchase)'>
        <PanelButton
          label='Approve deferred'
          onPress={() => billing.approveDeferredPurchase()}
        />
        <PanelButton
          label='Renew'
          onPress={() => billing.renewSubscription()}
        />
        <PanelButton
          label='Cancel renewal'
          onPress={() => billing.cancelRenewal()}
        />
        <PanelButton label='Past due' onPress={() => billing.markPastDue()} />
        <PanelButton
          label='Lapse'
          onPress={() => billing.lapseSubscription()}
        />
        <PanelButton
          label='New store account'
          onPress={() => billing.resetStoreAccount()}
        />
      </PanelSection>
      <PanelSection title='Push'>
        <PanelButton label='Send message' onPress={() => push.sendMessage()} />
      </PanelSection>
    </>
  );
}
