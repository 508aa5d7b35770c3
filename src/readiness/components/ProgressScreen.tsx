import type { ReactNode } from 'react';

import { useContent } from '@/content/hooks/useContent';
import { usePreferences } from '@/preferences/hooks/usePreferences';
import { hasAnsweredAny } from '@/progress/questionFilters';
import { Deferred } from '@/ui/Deferred';
import { ListGroup, SectionTitle } from '@/ui/ListGroup';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';

import { useReadiness, useReadinessInput } from '../hooks/useReadiness';
import { estimateParts } from '../readiness';
import { ActivityCard } from './ActivityCard';
import { ExamDateRow } from './ExamDateRow';
import { ExamTrendCard } from './ExamTrendCard';
import { PartEstimates } from './PartEstimates';
import { ReadinessHero } from './ReadinessHero';
import { StudyPlanCard } from './StudyPlanCard';
import { TopicPotentialSection } from './TopicPotentialSection';

export function ProgressScreen(): ReactNode {
  const input = useReadinessInput();
  const { examDate } = usePreferences();
  const readiness = useReadiness();
  const hasStarted = hasAnsweredAny(useContent().questions, input.cards);

  return (
    <Screen header={<ScreenHeader title="Prüfungsreife" />}>
      <ReadinessHero readiness={readiness} hasStarted={hasStarted} />
      {examDate === null ? (
        <ListGroup>
          <ExamDateRow />
        </ListGroup>
      ) : (
        <StudyPlanCard />
      )}
      {hasStarted && (
        <>
          <SectionTitle>Erwartete Punkte</SectionTitle>
          <PartEstimates parts={estimateParts(input)} />
        </>
      )}
      <Deferred>
        <TopicPotentialSection input={input} readiness={readiness} />
        <SectionTitle>Die letzten 30 Tage</SectionTitle>
        <ActivityCard />
        <SectionTitle>Deine Bögen</SectionTitle>
        <ExamTrendCard />
        <Text variant="secondary" color="textSecondary" isCentered>
          Die Prüfungsreife ist eine Schätzung, keine Garantie. Die Navigationsaufgabe ist nicht eingerechnet.
        </Text>
      </Deferred>
    </Screen>
  );
}
