import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useContent } from '@/content/hooks/useContent';
import { Notice } from '@/ui/Notice';

import { useAccess } from '../hooks/useAccess';

/** The app's only advertisement. Premium learners do not see it. */
export function PremiumBanner(): ReactNode {
  const { sheets } = useContent();
  if (useAccess().isPremium) return null;
  return (
    <Notice
      icon="sparkles"
      tone="highlight"
      title="Ohne Limit lernen"
      message={`Alle Fragen, alle ${sheets.length} Bögen`}
      onPress={() => router.navigate('/paywall')}
    />
  );
}
