import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import type { Services } from '@/services/services';

import { developmentSettings } from '../developmentSettings';
import { PanelSection } from '../panel/PanelSection';
import { type FakeBillingState, grantSubscription } from './fakeBilling';

const SLOW_STORE_DELAY_MS = 12_000;
const FAULTS = [
  { fault: 'pending', label: 'Purchase pends' },
  { fault: 'cancelled', label: 'Purchase is cancelled' },
  { fault: 'failed', label: 'Purchase fails' },
  { fault: 'unavailable', label: 'Store unavailable' },
] as const;

function updateBillingState(changes: Partial<FakeBillingState>): void {
  Object.assign(developmentSettings, changes);
}

export function BillingSection({ services }: { services: Services }): ReactNode {
  const { subscriptionExpiresAt, billingFault, billingDelayMs, hasRestorablePurchase } =
    useSnapshot(developmentSettings);
  return (
    <PanelSection
      title={`Store: ${subscriptionExpiresAt ? `paid until ${subscriptionExpiresAt.slice(0, 10)}` : 'no subscription'}`}
      actions={[
        {
          label: 'Grant premium',
          onPress: () => grantSubscription(developmentSettings, services.clock.getCurrentTime()),
        },
        {
          label: 'Expire premium',
          onPress: () => updateBillingState({ subscriptionExpiresAt: null, isPurchasePending: false }),
        },
        {
          label: 'Restorable purchase',
          isActive: hasRestorablePurchase,
          onPress: () => updateBillingState({ hasRestorablePurchase: !hasRestorablePurchase }),
        },
        {
          label: 'Slow store',
          isActive: billingDelayMs > 0,
          onPress: () => updateBillingState({ billingDelayMs: billingDelayMs > 0 ? 0 : SLOW_STORE_DELAY_MS }),
        },
        ...FAULTS.map(({ fault, label }) => ({
          label,
          isActive: billingFault === fault,
          onPress: () => updateBillingState({ billingFault: billingFault === fault ? null : fault }),
        })),
      ]}
    />
  );
}
