import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { usePreferences } from '@/preferences/hooks/usePreferences';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';
import { getWidthClass, WidthClassContext } from '@/ui/compactLayout';
import { FONT_ASSETS } from '@/ui/fonts';
import { ColorSchemeContext } from '@/ui/theme';
import { COLORS_BY_SCHEME } from '@/ui/tokens';

import { StartupErrorScreen } from './StartupErrorScreen';
import { useStartup } from './useStartup';

/** Starts the application and renders `children` with services and theme once state and fonts are loaded. */
export function ApplicationRoot({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  // The fonts are requested first, so they load while the stores and the content are read.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { status, retryStartup } = useStartup(services);
  const { theme } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const widthClass = getWidthClass(useWindowDimensions());
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => services.appearance.applyTheme(theme), [services, theme]);
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <ServicesContext value={services}>
      <ColorSchemeContext value={scheme}>
        <WidthClassContext value={widthClass}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS_BY_SCHEME[scheme].background }}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {status === 'ready' ? children : <StartupErrorScreen status={status} onRetry={retryStartup} />}
          </GestureHandlerRootView>
        </WidthClassContext>
      </ColorSchemeContext>
    </ServicesContext>
  );
}
