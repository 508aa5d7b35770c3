import type { ReactNode } from 'react';

import { Stepper } from '@/ui/Stepper';

import { MAX_DAILY_GOAL, MIN_DAILY_GOAL, updatePreferences, usePreferences } from '../hooks/usePreferences';

export function DailyGoalStepper({ size }: { size?: 'regular' | 'large' }): ReactNode {
  const { dailyGoal } = usePreferences();
  return (
    <Stepper
      label="Tagesziel"
      value={dailyGoal}
      min={MIN_DAILY_GOAL}
      max={MAX_DAILY_GOAL}
      step={5}
      size={size}
      onChange={(value) => updatePreferences({ dailyGoal: value })}
    />
  );
}
