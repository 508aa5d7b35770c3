import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandBackground } from '@/ui/BrandBackground';
import { useIsNarrowLayout } from '@/ui/compactLayout';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { radius, spacing } from '@/ui/tokens';

import { FREE_QUESTIONS_PER_DAY, FREE_SHEET_NUMBER, type Resource } from '../access';

type HeroTexts = { title: string; message: string };

const DEFAULT_TEXTS: HeroTexts = {
  title: 'Ohne Limit lernen',
  message: 'Übe so viel, wie du willst.',
};

const TEXTS_BY_REASON = new Map<string | undefined, HeroTexts>(
  Object.entries({
    question: {
      title: 'Bleib in Fahrt',
      message: `Deine ${FREE_QUESTIONS_PER_DAY} Gratisfragen für heute sind beantwortet. Morgen gibt es neue.`,
    },
    sheet: {
      title: 'Jeden Bogen üben',
      message: `Bogen ${FREE_SHEET_NUMBER} ist gratis. Mit Premium schreibst du auch alle anderen.`,
    },
    search: { title: 'Alles sofort finden', message: 'Die Suche gehört zu Premium.' },
  } satisfies Record<Resource['kind'], HeroTexts>),
);

/** Says why the paywall opened. An unknown `reason` gets the general text. */
export function PaywallHero({ reason }: { reason?: string }): ReactNode {
  const { title, message } = TEXTS_BY_REASON.get(reason) ?? DEFAULT_TEXTS;
  // A smaller hero leaves the benefits visible above the price.
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.hero, isNarrow && styles.narrowHero]}>
      <BrandBackground />
      {!isNarrow && <Icon name="sparkles" size={32} color="onBrandHighlight" />}
      <Text
        variant={isNarrow ? 'heading' : 'title'}
        color="onBrand"
        role="heading"
        isCentered
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </Text>
      <Text variant="answer" color="onBrandSecondary" isCentered maxFontSizeMultiplier={1.5}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
  narrowHero: { paddingVertical: spacing.lg },
});
