import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { LightConfig } from '@/content/scenarioSchema';
import { openArticle } from '@/questions/questionLinks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

const FOOTER_BUTTON_SIZE = 52;

type FeedbackPanelProps = {
  config: LightConfig;
  selectedIndex: number;
  isDaylight: boolean;
  bottomPadding: number;
  onToggleDaylight(): void;
  onContinue(): void;
};

export function FeedbackPanel({
  config,
  selectedIndex,
  isDaylight,
  bottomPadding,
  onToggleDaylight,
  onContinue,
}: FeedbackPanelProps): ReactNode {
  const colors = useColors();
  const isCorrect = selectedIndex === config.correctIndex;
  const tone = isCorrect ? 'correct' : 'incorrect';
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Card>
          <Row>
            <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} color={tone} />
            <Text variant="secondaryStrong" color={tone} maxFontSizeMultiplier={1.3} style={styles.flexible}>
              {isCorrect ? 'Richtig erkannt' : 'Leider falsch. Richtig ist:'}
            </Text>
          </Row>
          <Text variant="heading" role="heading" maxFontSizeMultiplier={1.3}>
            {config.vesselType}
          </Text>
          <Text variant="answer">{isDaylight ? config.dayRule : config.rule}</Text>
          {!isCorrect && (
            <Text variant="secondary" color="textSecondary">
              {`Deine Antwort: ${config.options[selectedIndex]}`}
            </Text>
          )}
        </Card>
      </ScrollView>
      <Row style={[styles.footer, { borderColor: colors.border, paddingBottom: bottomPadding }]}>
        <IconButton
          icon={isDaylight ? 'moon' : 'sunny'}
          label={isDaylight ? 'Bei Nacht ansehen' : 'Bei Tag ansehen'}
          color="highlight"
          background="highlightContainer"
          size={FOOTER_BUTTON_SIZE}
          onPress={onToggleDaylight}
        />
        <IconButton
          icon="book"
          label="Im Wiki nachlesen"
          color="primary"
          background="primaryContainer"
          size={FOOTER_BUTTON_SIZE}
          onPress={() => openArticle(config.wikiId)}
        />
        <Button label="Weiter" maxFontSizeMultiplier={1.5} onPress={onContinue} style={styles.flexible} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, borderTopWidth: StyleSheet.hairlineWidth },
  flexible: { flex: 1 },
});
