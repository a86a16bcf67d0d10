import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { FontDisplay, useFonts } from 'expo-font';
import {
  DarkTheme,
  DefaultTheme,
  SplashScreen,
  Stack,
  ThemeProvider,
  type Theme,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { queryClient } from '@/data/cache';
import { restoreSession, sessionAtom } from '@/data/session';
import { SWAPS_FONTS } from '@/device/fonts';
import { GestureRoot } from '@/device/gestures';
import { keepOfflineCopy } from '@/device/offline-copy';
import { watchDevice } from '@/device/watch-device';
import { SheetHost } from '@/ui/sheets/SheetHost';
import { SchemeContext, useSystemScheme } from '@/ui/theme';
import { SCHEMES, TITLE_FONT } from '@/ui/tokens';

void SplashScreen.preventAutoHideAsync();
watchDevice();
keepOfflineCopy();

const withBackground = (theme: Theme, background: string): Theme => ({
  ...theme,
  colors: { ...theme.colors, background },
});

const NAVIGATION_THEMES = {
  light: withBackground(DefaultTheme, SCHEMES.light.background),
  dark: withBackground(DarkTheme, SCHEMES.dark.background),
};

export function Root(): ReactNode {
  const scheme = useSystemScheme();
  const [fontLoaded, fontError] = useFonts({
    [TITLE_FONT]: { uri: Fraunces_600SemiBold, display: FontDisplay.SWAP },
  });
  const session = useAtomValue(sessionAtom);
  const ready = session !== undefined && (SWAPS_FONTS || fontLoaded || fontError !== null);

  useEffect(() => void restoreSession(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureRoot>
      <SchemeContext value={scheme}>
        <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
          <QueryClientProvider client={queryClient}>
            <StatusBar />
            <Stack screenOptions={{ headerShown: false }} />
            <SheetHost />
          </QueryClientProvider>
        </ThemeProvider>
      </SchemeContext>
    </GestureRoot>
  );
}
