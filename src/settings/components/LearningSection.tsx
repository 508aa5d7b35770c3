import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DailyGoalStepper } from '@/preferences/components/DailyGoalStepper';
import { updatePreferences, usePreferences } from '@/preferences/hooks/usePreferences';
import { ExamDateRow } from '@/readiness/components/ExamDateRow';
import { useIsCompactLayout } from '@/ui/compactLayout';
import { IconBadge } from '@/ui/Icon';
import { ListGroup, SectionTitle } from '@/ui/ListGroup';
import { SwitchRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

/** Unlike a `ListRow`, it moves the stepper to a second line when the width runs out. */
function DailyGoalRow(): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <Row isSpread style={styles.goalRow}>
      <Row style={styles.goalLabel}>
        {!isCompact && <IconBadge name="flag" />}
        <View style={styles.goalTexts}>
          <Text variant="bodyStrong">Tagesziel</Text>
          <Text variant="secondary" color="textSecondary">
            Fragen pro Tag
          </Text>
        </View>
      </Row>
      <View style={styles.goalStepper}>
        <DailyGoalStepper />
      </View>
    </Row>
  );
}

export function LearningSection(): ReactNode {
  const { holdsInlandLicence } = usePreferences();
  return (
    <>
      <SectionTitle>Lernen</SectionTitle>
      <ListGroup>
        <DailyGoalRow />
        <ExamDateRow />
        <SwitchRow
          icon="ribbon"
          title="Ich habe den SBF Binnen"
          subtitle="Prüfung ohne Basisfragen"
          value={holdsInlandLicence}
          onChange={(value) => updatePreferences({ holdsInlandLicence: value })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  goalRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, rowGap: spacing.sm },
  goalLabel: { columnGap: spacing.md, maxWidth: '100%' },
  goalStepper: { marginLeft: 'auto' },
  goalTexts: { flexShrink: 1 },
});
