import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useIsCompactLayout } from '@/ui/compactLayout';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { formatCount } from '@/ui/format';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { startAttempt, useChartwork } from '../hooks/useChartwork';
import { PART_COUNT, REQUIRED_CORRECT_COUNT } from '../tasks/attempt';
import { createTask } from '../tasks/createTask';
import { createSeed } from '../tasks/random';
import { PrintedChart } from './chart/PrintedChart';

/** The approach to the estuary, in chart units. */
const PREVIEW_REGION = { x: 112, y: 455, width: 490, height: 215 };
const PREVIEW_SCALE = 0.75;

function ChartPreview(): ReactNode {
  const styles = useStyles();
  const { x, y, width, height } = PREVIEW_REGION;
  return (
    <View aria-hidden style={styles.preview}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`} preserveAspectRatio="xMidYMid slice">
        <PrintedChart region={PREVIEW_REGION} scale={PREVIEW_SCALE} />
      </Svg>
    </View>
  );
}

function openTask(): void {
  router.navigate('/chartwork/task');
}

/** Starts or resumes the nine-part task. */
export function TaskCard(): ReactNode {
  const styles = useStyles();
  const { attempt, completedCount, passedCount } = useChartwork();
  const services = useServices();
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const isCompact = useIsCompactLayout();
  const runningAttempt = attempt && attempt.partIndex < PART_COUNT ? attempt : undefined;

  function startTask(): void {
    setIsConfirmingRestart(false);
    startAttempt(createSeed(services));
    openTask();
  }

  return (
    <View style={styles.card}>
      {!isCompact && <ChartPreview />}
      <Card>
        <Text variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
          {runningAttempt ? createTask(runningAttempt.seed).title : 'Aufgabe in der Seekarte'}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {runningAttempt
            ? `Du bist bei Teil ${runningAttempt.partIndex + 1} von ${PART_COUNT}.`
            : `Wie in der Prüfung: ${PART_COUNT} Teile, mit ${REQUIRED_CORRECT_COUNT} richtigen bestehst du. Jede Aufgabe ist neu, und alle sind gratis.`}
        </Text>
        {runningAttempt && <ProgressBar fraction={runningAttempt.partIndex / PART_COUNT} />}
        {runningAttempt ? (
          <>
            <Button label="Aufgabe fortsetzen" maxFontSizeMultiplier={1.4} onPress={openTask} style={styles.action} />
            <Button label="Neue Aufgabe" variant="plain" isCompact onPress={() => setIsConfirmingRestart(true)} />
          </>
        ) : (
          <>
            <Button label="Aufgabe starten" maxFontSizeMultiplier={1.4} onPress={startTask} style={styles.action} />
            {attempt && <Button label="Letztes Ergebnis" variant="plain" isCompact onPress={openTask} />}
          </>
        )}
        {completedCount > 0 && (
          <Text variant="secondary" color="textSecondary" isCentered>
            {`Bisher ${passedCount} von ${formatCount(completedCount, 'Aufgabe', 'Aufgaben')} bestanden`}
          </Text>
        )}
      </Card>
      {isConfirmingRestart && (
        <ConfirmDialog
          title="Neue Aufgabe beginnen?"
          message="Deine Antworten und Linien aus der laufenden Aufgabe gehen verloren."
          confirmLabel="Verwerfen und neu beginnen"
          isDestructive
          onConfirm={startTask}
          onCancel={() => setIsConfirmingRestart(false)}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { borderRadius: radius.hero, overflow: 'hidden', backgroundColor: colors.surface },
  preview: { height: 160 },
  action: { marginTop: spacing.sm },
}));
