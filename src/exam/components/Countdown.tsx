import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { type AttemptTiming, getRemainingSeconds } from '../attempt';

const WARNING_SECONDS = 5 * 60;
const POLL_INTERVAL_MS = 250;

function formatCountdown(seconds: number): string {
  return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Holds the ticking state, so nothing else re-renders each second. */
export function Countdown({ startedAt, durationSec }: AttemptTiming): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    getRemainingSeconds({ startedAt, durationSec }, clock.getCurrentTime()),
  );
  const isWarning = remainingSeconds <= WARNING_SECONDS;

  useEffect(() => {
    const interval = setInterval(
      () => setRemainingSeconds(getRemainingSeconds({ startedAt, durationSec }, clock.getCurrentTime())),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [clock, startedAt, durationSec]);

  useEffect(() => {
    if (isWarning) AccessibilityInfo.announceForAccessibility('Die letzten fünf Minuten laufen.');
  }, [isWarning]);

  const time = formatCountdown(remainingSeconds);
  return (
    <Row
      accessible
      role="timer"
      aria-label={`${isWarning ? 'Nur noch' : 'Restzeit'} ${time}`}
      style={[styles.pill, isWarning && styles.warning]}
    >
      {isWarning && <Icon name="alarm" size={20} color="incorrect" />}
      <Text variant="heading" color={isWarning ? 'incorrect' : 'text'} isTabular maxFontSizeMultiplier={1.1}>
        {time}
      </Text>
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  pill: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    columnGap: spacing.xs,
  },
  warning: { backgroundColor: colors.incorrectContainer },
}));
