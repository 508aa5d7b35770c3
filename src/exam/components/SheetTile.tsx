import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openPaywall } from '@/premium/openPaywall';
import { countAttemptQuestions, countCorrectAnswers, type FinishedAttempt } from '@/progress/finishedAttempt';
import type { ExamVariant } from '@/progress/passRule';
import { TouchableCard } from '@/ui/Card';
import { useIsCompactLayout } from '@/ui/compactLayout';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { type ColorRole, spacing } from '@/ui/tokens';

import { formatOutcome, formatScore } from '../results';

type SheetTileProps = {
  sheetNumber: number;
  variant: ExamVariant;
  bestAttempt: FinishedAttempt | undefined;
  isLocked: boolean;
  isRunning: boolean;
};

function getStatus({ bestAttempt, isLocked, isRunning }: SheetTileProps): { text: string; color: ColorRole } {
  if (isRunning) return { text: 'Läuft', color: 'primary' };
  if (!bestAttempt) return isLocked ? { text: 'Premium', color: 'textSecondary' } : { text: 'Neu', color: 'primary' };
  return {
    text: `${countCorrectAnswers(bestAttempt)}/${countAttemptQuestions(bestAttempt)}`,
    color: bestAttempt.passed ? 'correct' : 'incorrect',
  };
}

export function SheetTile(props: SheetTileProps): ReactNode {
  const { sheetNumber, variant, bestAttempt, isLocked, isRunning } = props;
  const isCompact = useIsCompactLayout();
  const status = getStatus(props);
  const result = bestAttempt ? `${formatOutcome(bestAttempt)}, ${formatScore(bestAttempt)}` : 'noch nicht geschrieben';
  const resultColor = bestAttempt?.passed ? 'correct' : 'incorrect';
  return (
    <TouchableCard
      label={`Bogen ${sheetNumber}, ${isRunning ? 'läuft' : result}${isLocked ? ', mit Premium' : ''}`}
      onPress={() =>
        isLocked
          ? openPaywall('sheet')
          : router.navigate({ pathname: '/exam/sheet/[sheetNumber]', params: { sheetNumber, variant } })
      }
      style={[styles.tile, isCompact && styles.wideTile]}
    >
      <Row style={styles.top}>
        <Text
          variant="heading"
          color={isLocked ? 'textSecondary' : 'text'}
          isTabular
          maxFontSizeMultiplier={1.4}
          style={styles.number}
        >
          {sheetNumber}
        </Text>
        {isLocked && <Icon name="lock-closed" size={16} color="textSecondary" />}
        {bestAttempt && <Icon name={bestAttempt.passed ? 'checkmark-circle' : 'close-circle'} color={resultColor} />}
      </Row>
      <Text
        variant={status.color === 'textSecondary' ? 'secondary' : 'secondaryStrong'}
        color={status.color}
        isTabular
        maxFontSizeMultiplier={1.4}
      >
        {status.text}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '30%', padding: spacing.md, paddingRight: spacing.sm, gap: spacing.xs },
  wideTile: { flexBasis: '40%' },
  top: { columnGap: 0, paddingRight: spacing.xs },
  number: { flexGrow: 1 },
});
