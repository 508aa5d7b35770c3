import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { useReadiness } from '../hooks/useReadiness';
import { TARGET_READINESS } from '../readiness';
import { formatReadiness } from '../wording';

export function ReadinessCard(): ReactNode {
  const readiness = useReadiness();
  return (
    <TouchableCard
      label={`Prüfungsreife, geschätzt ${formatReadiness(readiness)}`}
      onPress={() => router.navigate('/progress')}
      style={styles.card}
    >
      <Row>
        <Row isSpread style={styles.texts}>
          <Text variant="bodyStrong">Prüfungsreife</Text>
          <Row style={styles.value}>
            <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
              geschätzt
            </Text>
            <Text variant="heading" isTabular>
              {formatReadiness(readiness)}
            </Text>
          </Row>
        </Row>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
      <ProgressBar fraction={readiness} color={readiness >= TARGET_READINESS ? 'level3' : 'primary'} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.md }, texts: { flex: 1 }, value: { columnGap: 6 } });
