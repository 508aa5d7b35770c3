import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';

import { FREE_QUESTIONS_PER_DAY, FREE_SHEET_NUMBER, type Resource } from '../access';
import { useAutomaticPaywall } from '../hooks/useAutomaticPaywall';
import { openPaywall } from '../openPaywall';

const LOCKED_TEXTS: Record<Resource['kind'], { title: string; message: string }> = {
  question: {
    title: 'Tageslimit erreicht',
    message: `Du hast deine ${FREE_QUESTIONS_PER_DAY} Gratisfragen beantwortet. Morgen geht es weiter, mit Premium sofort.`,
  },
  sheet: {
    title: 'Dieser Bogen gehört zu Premium',
    message: `Bogen ${FREE_SHEET_NUMBER} kannst du gratis schreiben, sooft du willst.`,
  },
  search: { title: 'Die Suche gehört zu Premium', message: 'Damit findest du jede Frage und jeden Artikel sofort.' },
};

/** Takes the place of a locked resource and opens the paywall over it. After a purchase the resource renders. */
export function LockedState({ kind }: { kind: Resource['kind'] }): ReactNode {
  useAutomaticPaywall(kind);
  return (
    <EmptyState
      icon="lock-closed"
      tone="highlight"
      {...LOCKED_TEXTS[kind]}
      action={{ label: 'Premium ansehen', onPress: () => openPaywall(kind) }}
    />
  );
}

/** The same as a banner, for a screen that still has something to show. */
export function LockedNotice({ kind }: { kind: Resource['kind'] }): ReactNode {
  useAutomaticPaywall(kind);
  return <Notice icon="sparkles" tone="highlight" {...LOCKED_TEXTS[kind]} onPress={() => openPaywall(kind)} />;
}
