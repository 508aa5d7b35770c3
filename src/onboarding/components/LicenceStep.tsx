import type { ReactNode } from 'react';
import { View } from 'react-native';

import { updatePreferences, usePreferences } from '@/preferences/hooks/usePreferences';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { OnboardingStep, type StepProps } from './OnboardingStep';

const OPTIONS = [
  { value: false, title: 'Nein, noch nicht', subtitle: '30 Fragen in 60 Minuten' },
  { value: true, title: 'Ja, den habe ich', subtitle: 'Nur 23 Fragen in 50 Minuten' },
];

export function LicenceStep({ onNext, ...stepProps }: StepProps): ReactNode {
  const styles = useStyles();
  const { holdsInlandLicence } = usePreferences();
  return (
    <OnboardingStep
      {...stepProps}
      icon="ribbon"
      title="Hast du schon den SBF Binnen?"
      message="Mit dem Binnenschein entfallen die Basisfragen in der Prüfung."
      footer={<Button label="Weiter" onPress={onNext} />}
    >
      <View role="radiogroup" aria-label="SBF Binnen" style={styles.options}>
        {OPTIONS.map(({ value, title, subtitle }) => {
          const isSelected = value === holdsInlandLicence;
          return (
            <Touchable
              key={title}
              role="radio"
              label={`${title}, ${subtitle}`}
              aria-checked={isSelected}
              onPress={() => updatePreferences({ holdsInlandLicence: value })}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={28}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
              <View style={styles.texts}>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="secondary" color="textSecondary">
                  {subtitle}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </OnboardingStep>
  );
}

const useStyles = defineStyles((colors) => ({
  options: { gap: spacing.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  texts: { flex: 1 },
}));
