import { lightFormat } from 'date-fns/lightFormat';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAccess } from '@/premium/hooks/useAccess';
import { type CachedEntitlement, useCachedEntitlement } from '@/premium/hooks/useEntitlement';
import { useStoreAction } from '@/premium/hooks/useStoreAction';
import { OUTCOME_NOTICES } from '@/premium/outcomeNotices';
import type { StoreAction } from '@/premium/storeActions';
import { useCurrentTime } from '@/services/currentTime';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { useColors } from '@/ui/theme';

function describePremium({ expiresAt, isExpiryEstimated }: CachedEntitlement, now: Date): string {
  if (expiresAt === null || isExpiryEstimated) return 'Monatsabo';
  if (new Date(expiresAt) <= now) return 'Geh bitte online, damit wir dein Abo prüfen können';
  return `Bezahlt bis ${lightFormat(expiresAt, 'dd.MM.yyyy')}`;
}

function describeFreeTier({ premium, isPending }: CachedEntitlement): string {
  if (isPending) return OUTCOME_NOTICES.pending.title;
  if (premium) return 'Wir konnten dein Abo nicht prüfen. Geh bitte online.';
  return 'Du nutzt Seeklar gratis';
}

export function SubscriptionSection(): ReactNode {
  const colors = useColors();
  const now = useCurrentTime();
  const { isPremium } = useAccess();
  const entitlement = useCachedEntitlement();
  const { runningAction, outcome, startAction } = useStoreAction();

  function renderActionRow(action: StoreAction, title: string, icon: 'card' | 'refresh'): ReactNode {
    const spinner = runningAction === action ? <ActivityIndicator color={colors.primary} aria-hidden /> : undefined;
    return (
      <ListRow
        icon={icon}
        title={title}
        label={spinner ? `${title}, bitte warten` : title}
        trailing={spinner}
        onPress={() => startAction(action)}
      />
    );
  }

  return (
    <>
      <ListGroup>
        {isPremium ? (
          <ListRow
            icon="sparkles"
            tone="highlight"
            title="Premium ist aktiv"
            subtitle={describePremium(entitlement, now)}
          />
        ) : (
          <ListRow
            icon="sparkles"
            tone="highlight"
            title="Premium holen"
            subtitle={describeFreeTier(entitlement)}
            onPress={() => router.navigate('/paywall')}
          />
        )}
        {/* A subscription that is paused or on hold gives no premium, but still has to be manageable. */}
        {renderActionRow('manage', 'Abo verwalten', 'card')}
        {renderActionRow('restore', 'Kauf wiederherstellen', 'refresh')}
      </ListGroup>
      {outcome && <Notice {...OUTCOME_NOTICES[outcome]} />}
    </>
  );
}
