import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { updatePreferences, usePreferences } from '@/preferences/hooks/usePreferences';
import { useAccess } from '@/premium/hooks/useAccess';
import { Button, type ButtonAction } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { formatLongDate } from '../calendar';
import { useStudyPlan } from '../hooks/useStudyPlan';
import { formatCountdown, getPlanAdvice, type PlanAdvice } from '../wording';
import { ExamDateSheet } from './ExamDateSheet';

function getButtonAction(action: NonNullable<PlanAdvice['action']>, openCalendar: () => void): ButtonAction {
  switch (action.kind) {
    case 'chooseDate':
      return { label: 'Termin ändern', onPress: openCalendar };
    case 'showPremium':
      return { label: 'Premium ansehen', onPress: () => router.navigate('/paywall') };
    case 'setGoal':
      return {
        label: `Tagesziel auf ${action.dailyGoal} setzen`,
        onPress: () => updatePreferences({ dailyGoal: action.dailyGoal }),
      };
  }
}

/** The countdown and the suggested daily goal. Renders nothing without an exam date. */
export function StudyPlanCard(): ReactNode {
  const plan = useStudyPlan();
  const { examDate, dailyGoal } = usePreferences();
  const { isPremium } = useAccess();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!plan || examDate === null) return null;

  const { message, action } = getPlanAdvice(plan, { dailyGoal, isPremium });
  const openCalendar = (): void => setIsSheetOpen(true);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar"
          title={formatCountdown(plan)}
          subtitle={formatLongDate(examDate)}
          onPress={openCalendar}
        />
        <View style={styles.advice}>
          <Text variant="secondary">{message}</Text>
          {action && <Button {...getButtonAction(action, openCalendar)} variant="secondary" isCompact />}
        </View>
      </ListGroup>
      {isSheetOpen && <ExamDateSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ advice: { padding: spacing.lg, paddingTop: spacing.md, gap: spacing.md } });
