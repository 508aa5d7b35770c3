import { inRange } from 'es-toolkit/math/inRange';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ContentUpdateBanner } from '@/content/updates/components/ContentUpdateBanner';
import { AttemptNotice } from '@/exam/components/AttemptNotice';
import { usePreferences } from '@/preferences/hooks/usePreferences';
import { PremiumBanner } from '@/premium/components/PremiumBanner';
import { countDaysUntil } from '@/progress/dailyLog';
import { ReadinessCard } from '@/readiness/components/ReadinessCard';
import { StudyPlanCard } from '@/readiness/components/StudyPlanCard';
import { useIsOnline } from '@/services/connectivity';
import { useCurrentTime } from '@/services/currentTime';
import { Deferred } from '@/ui/Deferred';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { TabHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { DailyGoalHero } from './DailyGoalHero';
import { HomeTiles } from './HomeTiles';

/** From this many days before the exam, the study plan appears above the tiles. */
const FINAL_DAY_COUNT = 14;

function OfflineBadge(): ReactNode {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row style={styles.offlineBadge}>
      <Icon name="cloud-offline-outline" size={16} color="textSecondary" />
      <Text variant="secondaryStrong" color="textSecondary" maxFontSizeMultiplier={1.2}>
        Offline
      </Text>
    </Row>
  );
}

export function HomeScreen(): ReactNode {
  const { examDate } = usePreferences();
  const now = useCurrentTime();
  const isExamNear = examDate !== null && inRange(countDaysUntil(examDate, now), 0, FINAL_DAY_COUNT + 1);
  return (
    <Screen
      presentation="tab"
      header={
        <TabHeader
          title="Moin!"
          trailing={
            <>
              <OfflineBadge />
              <IconButton icon="settings-outline" label="Einstellungen" onPress={() => router.navigate('/settings')} />
            </>
          }
        />
      }
    >
      <AttemptNotice />
      <DailyGoalHero />
      <ContentUpdateBanner />
      {isExamNear && <StudyPlanCard />}
      <HomeTiles />
      <Deferred>
        <ReadinessCard />
        {!isExamNear && <StudyPlanCard />}
        <PremiumBanner />
      </Deferred>
    </Screen>
  );
}

const useStyles = defineStyles((colors) => ({
  offlineBadge: {
    backgroundColor: colors.track,
    borderRadius: radius.pill,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    columnGap: spacing.xs,
  },
}));
