import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useContent } from '@/content/hooks/useContent';
import { usePreferences } from '@/preferences/hooks/usePreferences';
import { isResourceAllowed } from '@/premium/access';
import { LockedState } from '@/premium/components/LockedState';
import { useAccess } from '@/premium/hooks/useAccess';
import { EXAM_RULES, type ExamVariant, getDefaultVariant, getSheetQuestionIds } from '@/progress/passRule';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Notice } from '@/ui/Notice';
import { ResultHeader } from '@/ui/ResultHeader';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { startAttempt, useExamSession } from '../hooks/useExamSession';
import { getExamParts, VARIANT_LABELS } from '../results';

type SheetRulesScreenProps = { sheetNumber: number; requestedVariant: ExamVariant | undefined };

/** Shows the rules before the timer starts. */
export function SheetRulesScreen({ sheetNumber, requestedVariant }: SheetRulesScreenProps): ReactNode {
  const services = useServices();
  const sheet = useContent().sheets.find(({ number }) => number === sheetNumber);
  const { holdsInlandLicence } = usePreferences();
  const { runningAttempt } = useExamSession();
  const isAllowed = isResourceAllowed(useAccess(), { kind: 'sheet', sheetNumber });
  const variant = requestedVariant ?? getDefaultVariant(holdsInlandLicence);

  if (!sheet) return <NotFoundScreen title="Diesen Bogen gibt es nicht" />;
  if (!isAllowed && runningAttempt?.sheetNumber !== sheetNumber) {
    return (
      <Screen header={<ScreenHeader />}>
        <LockedState kind="sheet" />
      </Screen>
    );
  }

  const startOrResumeAttempt = (): void => {
    startAttempt(sheet, variant, services);
    router.replace('/exam/run');
  };

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={runningAttempt ? `Bogen ${runningAttempt.sheetNumber} fortsetzen` : 'Prüfung starten'}
          onPress={startOrResumeAttempt}
        />
      }
    >
      <ResultHeader
        icon="stopwatch"
        tone="primary"
        title={`Bogen ${sheetNumber}`}
        subtitle={`${getSheetQuestionIds(sheet, variant).length} Fragen · ${VARIANT_LABELS[variant]}`}
      />
      {runningAttempt && (
        <Notice
          icon="alert-circle"
          tone="highlight"
          message={`Bogen ${runningAttempt.sheetNumber} läuft noch. Gib ihn ab, bevor du einen neuen beginnst.`}
        />
      )}
      <ListGroup>
        <ListRow
          icon="time"
          title={`${EXAM_RULES[variant].durationSec / 60} Minuten`}
          subtitle="Die Uhr läuft weiter, auch wenn du die App verlässt."
        />
        {getExamParts(variant).map((part) => (
          <ListRow
            key={part.title}
            icon="checkmark-done"
            title={part.title}
            subtitle={`Mindestens ${part.minCorrect} von ${part.questionCount} richtig`}
          />
        ))}
        <ListRow
          icon="eye-off"
          title="Ergebnis erst am Ende"
          subtitle="Bis zur Abgabe kannst du jede Antwort ändern."
        />
      </ListGroup>
    </Screen>
  );
}
