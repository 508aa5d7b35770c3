import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { StorageNotice } from '@/bootstrap/StorageNotice';
import { usePreferences } from '@/preferences/hooks/usePreferences';
import { useColors } from '@/ui/theme';

export { RenderErrorScreen as ErrorBoundary } from '@/bootstrap/RenderErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const { hasCompletedOnboarding } = usePreferences();
  const colors = useColors();
  return (
    <StorageNotice>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
        <Stack.Protected guard={hasCompletedOnboarding}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="practice" />
          <Stack.Screen name="progress" />
          <Stack.Screen name="wiki/[articleId]" />
          <Stack.Screen name="question/[questionId]" />
          <Stack.Screen name="lists" />
          <Stack.Screen name="search" />
          <Stack.Screen name="exam/sheet/[sheetNumber]" />
          <Stack.Screen name="exam/run" />
          <Stack.Screen name="exam/result/[attemptId]" />
          <Stack.Screen name="lights/index" />
          {/* The swipe-back gesture would compete with the drag that orbits the vessel. */}
          <Stack.Screen name="lights/[scenarioId]" options={{ gestureEnabled: false }} />
          <Stack.Screen name="chartwork/index" />
          <Stack.Screen name="chartwork/drill/[kind]" />
          {/* The back swipe would compete with panning the chart. */}
          <Stack.Screen name="chartwork/task" options={{ gestureEnabled: false }} />
          <Stack.Screen name="chartwork/review/[partNumber]" options={{ gestureEnabled: false }} />
          <Stack.Screen name="settings/index" />
          <Stack.Screen name="paywall" options={{ presentation: 'modal' }} />
          <Stack.Screen name="feedback" options={{ presentation: 'modal' }} />
        </Stack.Protected>
        <Stack.Protected guard={!hasCompletedOnboarding}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </StorageNotice>
  );
}
