import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { lightFormat } from 'date-fns/lightFormat';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import type { Services } from '@/services/services';

import { developmentSettings } from '../developmentSettings';
import { loadSampleProgress } from '../sampleProgress';
import { PanelSection } from './PanelSection';

function updateSettings(changes: Partial<typeof developmentSettings>): void {
  Object.assign(developmentSettings, changes);
}

export function DeviceSections({ services }: { services: Services }): ReactNode {
  const { clockOffsetMs, isOffline, failsWrites } = useSnapshot(developmentSettings);
  const advanceClock = (durationMs: number): void => updateSettings({ clockOffsetMs: clockOffsetMs + durationMs });
  return (
    <>
      <PanelSection
        title={`Clock: ${clockOffsetMs === 0 ? 'device time' : lightFormat(services.clock.getCurrentTime(), 'yyyy-MM-dd HH:mm')}`}
        actions={[
          { label: '+55 minutes', onPress: () => advanceClock(minutesToMilliseconds(55)) },
          { label: '+1 day', onPress: () => advanceClock(hoursToMilliseconds(24)) },
          { label: 'Reset clock', onPress: () => updateSettings({ clockOffsetMs: 0 }) },
        ]}
      />
      <PanelSection
        title="Device"
        actions={[
          { label: 'Airplane mode', isActive: isOffline, onPress: () => updateSettings({ isOffline: !isOffline }) },
          { label: 'Fail writes', isActive: failsWrites, onPress: () => updateSettings({ failsWrites: !failsWrites }) },
          { label: 'Load sample progress', onPress: () => loadSampleProgress(services.clock.getCurrentTime()) },
        ]}
      />
    </>
  );
}
