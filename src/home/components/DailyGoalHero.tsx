import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '@/content/hooks/useContent';
import { usePreferences } from '@/preferences/hooks/usePreferences';
import type { Access } from '@/premium/access';
import { useAccess } from '@/premium/hooks/useAccess';
import { countStreakDays, getDailyLog } from '@/progress/dailyLog';
import { useProgress } from '@/progress/hooks/useProgress';
import { hasAnsweredAny } from '@/progress/questionFilters';
import { usePreparedRecommendation } from '@/readiness/hooks/useReadiness';
import { useCurrentTime } from '@/services/currentTime';
import { BrandBackground } from '@/ui/BrandBackground';
import { Button } from '@/ui/Button';
import { formatCount } from '@/ui/format';
import { Icon } from '@/ui/Icon';
import { ProgressRing } from '@/ui/ProgressRing';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { radius, spacing } from '@/ui/tokens';

function describeRemainingQuestions({ isPremium, remainingFreeQuestions }: Access, remainingToGoal: number): string {
  if (isPremium) {
    return remainingToGoal > 0
      ? `Noch ${formatCount(remainingToGoal, 'Frage', 'Fragen')} für heute`
      : 'Stark! Jede weitere Frage zählt.';
  }
  return remainingFreeQuestions > 0
    ? `Noch ${formatCount(remainingFreeQuestions, 'Gratisfrage', 'Gratisfragen')} heute`
    : 'Morgen gibt es neue Gratisfragen';
}

export function DailyGoalHero(): ReactNode {
  const { dailyGoal } = usePreferences();
  const { questions } = useContent();
  const { cards, dailyLogs } = useProgress();
  const access = useAccess();
  const now = useCurrentTime();
  usePreparedRecommendation();
  const { answeredCount } = getDailyLog(dailyLogs, now);
  const streakDays = countStreakDays(dailyLogs, now);
  const isGoalReached = answeredCount >= dailyGoal;
  const hasStarted = hasAnsweredAny(questions, cards);

  return (
    <View style={styles.hero}>
      <BrandBackground />
      <Row style={styles.summary}>
        <ProgressRing
          size={96}
          fraction={answeredCount / dailyGoal}
          label={`Heute ${answeredCount} von ${dailyGoal} Fragen beantwortet`}
          color={isGoalReached ? 'onBrandHighlight' : 'onBrandAccent'}
          trackColor="onBrandTrack"
        >
          <Text variant="title" color="onBrand" isTabular allowFontScaling={false} style={styles.answeredCount}>
            {answeredCount}
          </Text>
          <Text variant="secondary" color="onBrandSecondary" isTabular allowFontScaling={false}>
            {`von ${dailyGoal}`}
          </Text>
        </ProgressRing>
        <View style={styles.texts}>
          <Text variant="heading" color="onBrand" maxFontSizeMultiplier={1.4}>
            {isGoalReached ? 'Tagesziel erreicht' : 'Tagesziel'}
          </Text>
          <Text variant="secondary" color="onBrandSecondary" maxFontSizeMultiplier={1.6}>
            {describeRemainingQuestions(access, dailyGoal - answeredCount)}
          </Text>
          {streakDays > 0 && (
            <Row style={styles.streak}>
              <Icon name="flame" size={18} color="onBrandHighlight" />
              <Text
                variant="secondaryStrong"
                color="onBrandHighlight"
                maxFontSizeMultiplier={1.6}
                style={styles.streakText}
              >
                {streakDays === 1 ? '1 Lerntag' : `${streakDays} Tage in Folge`}
              </Text>
            </Row>
          )}
        </View>
      </Row>
      <Button
        label={hasStarted ? 'Weiterlernen' : 'Jetzt loslegen'}
        variant="onBrand"
        onPress={() => router.navigate('/practice')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radius.hero, overflow: 'hidden', padding: spacing.lg, gap: spacing.lg },
  summary: { columnGap: spacing.lg },
  answeredCount: { fontSize: 28, lineHeight: 30 },
  texts: { flex: 1, gap: 2 },
  streak: { columnGap: spacing.xs, marginTop: spacing.xs },
  streakText: { flexShrink: 1 },
});
