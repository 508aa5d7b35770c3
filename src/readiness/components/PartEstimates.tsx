import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/ui/ListGroup';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { ThresholdBar } from '@/ui/ThresholdBar';
import { spacing } from '@/ui/tokens';

import { type PartEstimate, TARGET_READINESS } from '../readiness';
import { formatExpectedScore, formatReadiness } from '../wording';

const PART_TITLES: Record<PartEstimate['kind'], string> = { basic: 'Basisfragen', specific: 'Spezifische Fragen' };

export function PartEstimates({ parts }: { parts: PartEstimate[] }): ReactNode {
  return (
    <ListGroup>
      {parts.map(({ kind, expectedCorrect, questionCount, minCorrect, passProbability }) => (
        <View key={kind} accessible style={styles.part}>
          <Row isSpread>
            <Text variant="bodyStrong">{PART_TITLES[kind]}</Text>
            <Text variant="bodyStrong" isTabular>{`${formatExpectedScore(expectedCorrect)} von ${questionCount}`}</Text>
          </Row>
          <ThresholdBar
            fraction={expectedCorrect / questionCount}
            thresholdFraction={minCorrect / questionCount}
            color={passProbability >= TARGET_READINESS ? 'level3' : 'primary'}
          />
          <Text
            variant="secondary"
            color="textSecondary"
          >{`Mindestens ${minCorrect} nötig · Chance ${formatReadiness(passProbability)}`}</Text>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});
