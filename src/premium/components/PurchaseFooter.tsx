import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import type { Offer } from '../hooks/useOffer';
import type { StoreAction } from '../storeActions';

type PurchaseFooterProps = {
  offer: Offer;
  runningAction?: StoreAction;
  onSubscribe: () => void;
  onRetry: () => void;
};

/** Offers the purchase only together with the store's price. */
export function PurchaseFooter({ offer, runningAction, onSubscribe, onRetry }: PurchaseFooterProps): ReactNode {
  if (offer.status === 'loading')
    return (
      <Button label="Preis wird geladen" isBusy variant="secondary" maxFontSizeMultiplier={1.4} onPress={onRetry} />
    );
  if (offer.status === 'unavailable')
    return <Button label="Erneut versuchen" icon="refresh" maxFontSizeMultiplier={1.6} onPress={onRetry} />;

  const isPurchasing = runningAction === 'subscribe';
  return (
    <>
      <Text variant="heading" isCentered maxFontSizeMultiplier={1.3}>
        {`${offer.price} pro Monat`}
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {'\nMonatlich kündbar'}
        </Text>
      </Text>
      <Button
        label={isPurchasing ? 'Kauf läuft' : 'Abonnieren'}
        isBusy={isPurchasing}
        isDisabled={runningAction === 'restore'}
        onPress={onSubscribe}
      />
    </>
  );
}
