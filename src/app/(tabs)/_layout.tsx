import Ionicons from '@expo/vector-icons/Ionicons';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReminderTaps } from '@/reminders/hooks/useReminderTaps';
import { PreloadedTab } from '@/ui/PreloadedTab';
import { useColors } from '@/ui/theme';
import { fontFamily } from '@/ui/tokens';
import { useIdleCallback } from '@/ui/useIdleCallback';
import { prepareMarkdownParser } from '@/wiki/markdownParser';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'index', title: 'Start', icon: 'home' },
  { name: 'topics', title: 'Üben', icon: 'albums' },
  { name: 'exams', title: 'Prüfung', icon: 'stopwatch' },
  { name: 'wiki', title: 'Wiki', icon: 'book' },
] as const;

export default function TabsLayout(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useReminderTaps();
  useIdleCallback(prepareMarkdownParser);
  return (
    <Tabs
      screenLayout={({ children }) => <PreloadedTab>{children}</PreloadedTab>}
      screenOptions={{
        lazy: false,
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fontFamily.semiBold, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused, color }) => (
              <Ionicons name={focused ? icon : `${icon}-outline`} size={24} color={color} aria-hidden />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
