import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';

import { EmptyState } from '@/ui/EmptyState';

import { FREE_QUESTIONS_PER_DAY, FREE_SHEET_NUMBER, type Resource } from '../access';

const LOCKED_TEXTS: Record<Resource['kind'], { title: string; message: string }> = {
  question: {
    title: 'Für heute geschafft',
    message: `Du hast deine ${FREE_QUESTIONS_PER_DAY} Gratisfragen beantwortet. Morgen geht es weiter, mit Premium sofort.`,
  },
  sheet: {
    title: 'Dieser Bogen gehört zu Premium',
    message: `Bogen ${FREE_SHEET_NUMBER} kannst du gratis schreiben, so oft du willst.`,
  },
  search: { title: 'Die Suche gehört zu Premium', message: 'Damit findest du jede Frage und jeden Artikel sofort.' },
};

export function openPaywall(reason: Resource['kind']): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}

/** Takes the place of a locked resource and opens the paywall over it. After a purchase the resource renders. */
export function LockedState({ kind }: { kind: Resource['kind'] }): ReactNode {
  const isFocused = useIsFocused();
  const hasOpenedPaywall = useRef(false);

  // A screen can become locked while another one covers it. It opens the paywall once, when it is in front.
  useEffect(() => {
    if (!isFocused || hasOpenedPaywall.current) return;
    hasOpenedPaywall.current = true;
    openPaywall(kind);
  }, [isFocused, kind]);

  return (
    <EmptyState
      icon="lock-closed"
      tone="highlight"
      {...LOCKED_TEXTS[kind]}
      action={{ label: 'Premium ansehen', onPress: () => openPaywall(kind) }}
    />
  );
}
