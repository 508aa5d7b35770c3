import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { useContent } from '@/content/hooks/useContent';
import { BrandBackground } from '@/ui/BrandBackground';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { radius, spacing } from '@/ui/tokens';

import type { StepProps } from './OnboardingStep';

/** A power-driven vessel seen from ahead: masthead light, starboard light, port light. */
const LOGO_LIGHTS = [
  { cx: 80, cy: 36, color: '#FFFFFF' },
  { cx: 40, cy: 98, color: '#35D07F' },
  { cx: 120, cy: 98, color: '#FF5A52' },
];

function Logo(): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={160} height={134}>
        {LOGO_LIGHTS.map(({ cx, cy, color }) => (
          <G key={color} fill={color}>
            <Circle cx={cx} cy={cy} r={34} opacity={0.08} />
            <Circle cx={cx} cy={cy} r={24} opacity={0.18} />
            <Circle cx={cx} cy={cy} r={14} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

export function WelcomeStep({ onNext }: StepProps): ReactNode {
  const { questions, sheets } = useContent();
  return (
    <Screen footer={<Button label="Los geht’s" onPress={onNext} />}>
      <View style={styles.hero}>
        <BrandBackground />
        <Logo />
        <Text variant="title" color="onBrand" role="heading" maxFontSizeMultiplier={1.4}>
          Seeklar
        </Text>
        <Text color="onBrandSecondary" isCentered maxFontSizeMultiplier={1.5}>
          Sicher durch die Theorieprüfung zum Sportbootführerschein See
        </Text>
      </View>
      <ListGroup>
        <ListRow icon="albums" title={`${questions.length} Fragen`} subtitle="Jede mit Erklärung und Merksatz" />
        <ListRow icon="stopwatch" title={`${sheets.length} Prüfungsbögen`} subtitle="Mit Uhr, wie am Prüfungstag" />
        <ListRow icon="cloud-offline" title="Auch ohne Netz" subtitle="Kein Konto nötig" />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    marginTop: spacing.md,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
});
