import type { ReactNode } from 'react';

import { updatePreferences, usePreferences } from '@/preferences/hooks/usePreferences';
import { Deferred } from '@/ui/Deferred';
import { SectionTitle } from '@/ui/ListGroup';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { AboutSection } from './AboutSection';
import { LearningSection } from './LearningSection';
import { ReminderSection } from './ReminderSection';
import { ResetSection } from './ResetSection';
import { SubscriptionSection } from './SubscriptionSection';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Hell' },
  { value: 'dark', label: 'Dunkel' },
] as const;

export function SettingsScreen(): ReactNode {
  const { theme } = usePreferences();
  return (
    <Screen header={<ScreenHeader title="Einstellungen" />}>
      <SubscriptionSection />
      <LearningSection />
      <ReminderSection />
      <SectionTitle>Darstellung</SectionTitle>
      <SegmentedControl
        label="Darstellung"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => updatePreferences({ theme: value })}
      />
      <Deferred>
        <AboutSection />
        <ResetSection />
      </Deferred>
    </Screen>
  );
}
