import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openPaywall } from '@/premium/openPaywall';
import type { FinishedAttempt } from '@/progress/finishedAttempt';
import type { ExamVariant } from '@/progress/passRule';
import { TouchableCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { formatOutcome, formatScore } from '../results';

type SheetTileProps = {
  sheetNumber: number;
  variant: ExamVariant;
  bestAttempt: FinishedAttempt | undefined;
  isLocked: boolean;
};

export function SheetTile({ sheetNumber, variant, bestAttempt, isLocked }: SheetTileProps): ReactNode {
  const result = bestAttempt ? `${formatOutcome(bestAttempt)}, ${formatScore(bestAttempt)}` : 'noch nicht geschrieben';
  const resultColor = bestAttempt?.passed ? 'correct' : 'incorrect';
  return (
    <TouchableCard
      label={`Bogen ${sheetNumber}, ${result}${isLocked ? ', mit Premium' : ''}`}
      onPress={() =>
        isLocked
          ? openPaywall('sheet')
          : router.navigate({ pathname: '/exam/sheet/[sheetNumber]', params: { sheetNumber, variant } })
      }
      style={styles.tile}
    >
      <Row style={styles.top}>
        <Text variant="heading" isTabular maxFontSizeMultiplier={1.4} style={styles.number}>
          {sheetNumber}
        </Text>
        {isLocked && <Icon name="lock-closed" size={16} color="textSecondary" />}
        {bestAttempt && <Icon name={bestAttempt.passed ? 'checkmark-circle' : 'close-circle'} color={resultColor} />}
      </Row>
      <Text
        variant={bestAttempt ? 'secondaryStrong' : 'secondary'}
        color={bestAttempt ? resultColor : 'textSecondary'}
        maxFontSizeMultiplier={1.4}
      >
        {bestAttempt ? formatScore(bestAttempt) : 'Neu'}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '30%', padding: spacing.md, paddingRight: spacing.sm, gap: spacing.xs },
  top: { columnGap: 0, paddingRight: spacing.xs },
  number: { flexGrow: 1 },
});
