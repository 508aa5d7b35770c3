import { type ReactNode, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '@/ui/Button';
import { useIsCompactLayout } from '@/ui/compactLayout';
import { closeScreen } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { ResultHeader } from '@/ui/ResultHeader';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { useAccess } from '../hooks/useAccess';
import { useCachedEntitlement } from '../hooks/useEntitlement';
import { useOffer } from '../hooks/useOffer';
import { useStoreAction } from '../hooks/useStoreAction';
import { OUTCOME_NOTICES } from '../outcomeNotices';
import { BenefitList } from './BenefitList';
import { PaywallHero } from './PaywallHero';
import { PurchaseFooter } from './PurchaseFooter';
import { SubscriptionTerms } from './SubscriptionTerms';

function PremiumConfirmation(): ReactNode {
  return (
    <Screen
      presentation="sheet"
      header={<ScreenHeader dismiss="close" />}
      footer={<Button label="Weiterlernen" onPress={closeScreen} />}
    >
      <ResultHeader
        icon="checkmark-circle"
        tone="correct"
        title="Premium ist aktiv"
        subtitle="Danke! Alles ist freigeschaltet."
      />
      <BenefitList />
    </Screen>
  );
}

function PremiumOffer({ reason }: { reason?: string }): ReactNode {
  const { offer, retryOffer } = useOffer();
  const { runningAction, outcome: actionOutcome, startAction } = useStoreAction();
  const { isPending } = useCachedEntitlement();
  const outcome = actionOutcome ?? (isPending ? 'pending' : undefined);
  const shownOutcome = outcome ?? (offer.status === 'unavailable' ? 'unavailable' : undefined);
  const isCompact = useIsCompactLayout();
  const scrollRef = useRef<ScrollView>(null);

  // The notice is the first item, because the footer of a small screen has no room for it.
  useEffect(() => {
    if (shownOutcome) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [shownOutcome]);

  return (
    <Screen
      presentation="sheet"
      scrollRef={scrollRef}
      header={<ScreenHeader dismiss="close" title={isCompact ? 'Premium' : 'Seeklar Premium'} />}
      footer={
        outcome === 'pending' ? (
          <Button label="Verstanden" onPress={closeScreen} />
        ) : (
          <PurchaseFooter
            offer={offer}
            runningAction={runningAction}
            onSubscribe={() => startAction('subscribe')}
            onRetry={retryOffer}
          />
        )
      }
    >
      {shownOutcome && <Notice {...OUTCOME_NOTICES[shownOutcome]} />}
      <PaywallHero reason={reason} />
      <BenefitList />
      <Button
        label="Kauf wiederherstellen"
        variant="plain"
        isCompact
        isBusy={runningAction === 'restore'}
        isDisabled={runningAction === 'subscribe'}
        onPress={() => startAction('restore')}
      />
      <SubscriptionTerms />
    </Screen>
  );
}

/** Closing it returns to the screen that opened it, which unlocks itself once premium is active. */
export function PaywallScreen({ reason }: { reason?: string }): ReactNode {
  return useAccess().isPremium ? <PremiumConfirmation /> : <PremiumOffer reason={reason} />;
}
