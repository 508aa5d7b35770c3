import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { useEffect, useState } from 'react';

import { useIsOnline } from '@/services/connectivity';
import { useServices } from '@/services/ServicesContext';

const OFFER_TIMEOUT_MS = 15_000;

export type Offer = { status: 'loading' } | { status: 'unavailable' } | { status: 'ready'; price: string };

/** Loads the store's price, and again on a retry or when connectivity changes. */
export function useOffer(): { offer: Offer; retryOffer: () => void } {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [offer, setOffer] = useState<Offer>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    withTimeout(() => billing.getOffer(), OFFER_TIMEOUT_MS).then(
      (price) => isCurrent && setOffer({ status: 'ready', price }),
      () => isCurrent && setOffer({ status: 'unavailable' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, retryCount]);

  function retryOffer(): void {
    setOffer({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { offer, retryOffer };
}
