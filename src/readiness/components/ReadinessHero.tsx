import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandBackground } from '@/ui/BrandBackground';
import { Button } from '@/ui/Button';
import { ProgressRing } from '@/ui/ProgressRing';
import { Text } from '@/ui/Text';
import { radius, spacing } from '@/ui/tokens';

import { TARGET_READINESS } from '../readiness';
import { describeReadiness, formatReadiness } from '../wording';

export function ReadinessHero({ readiness, hasStarted }: { readiness: number; hasStarted: boolean }): ReactNode {
  return (
    <View style={styles.hero}>
      <BrandBackground />
      <ProgressRing
        size={148}
        fraction={readiness}
        label={`Geschätzte Prüfungsreife: ${formatReadiness(readiness)}`}
        color={readiness >= TARGET_READINESS ? 'onBrandHighlight' : 'onBrandAccent'}
        trackColor="onBrandTrack"
      >
        <Text variant="title" color="onBrand" isTabular allowFontScaling={false}>
          {formatReadiness(readiness)}
        </Text>
        <Text variant="secondary" color="onBrandSecondary" allowFontScaling={false}>
          geschätzt
        </Text>
      </ProgressRing>
      <Text variant="heading" role="heading" color="onBrand" isCentered style={styles.spaced}>
        {hasStarted ? describeReadiness(readiness) : 'Leinen los!'}
      </Text>
      <Text variant="secondary" color="onBrandSecondary" isCentered>
        {hasStarted
          ? 'So wahrscheinlich bestehst du heute den Fragenteil, geschätzt aus deinen Antworten und der Zeit, die seitdem vergangen ist.'
          : 'Hier siehst du, wie wahrscheinlich du den Fragenteil bestehst. Jede Antwort bringt dich voran.'}
      </Text>
      {!hasStarted && (
        <Button
          label="Erste Fragen üben"
          variant="onBrand"
          onPress={() => router.navigate('/practice')}
          style={[styles.spaced, styles.button]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    borderRadius: radius.hero,
    overflow: 'hidden',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    gap: spacing.xs,
  },
  spaced: { marginTop: spacing.md },
  button: { alignSelf: 'stretch', marginBottom: -spacing.sm },
});
