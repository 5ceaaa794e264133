import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DatabaseErrorScreen } from '@/features/failure/DatabaseErrorScreen';
import { usePhotoPickRecovery } from '@/features/photos/pickRecovery';
import { useReminderNavigation } from '@/features/reminders/useReminderNavigation';
import { useServices } from '@/services/ServicesProvider';
import { useSetting } from '@/state/settingsStore';
import { useTheme } from '@/theme/theme';
import { fonts } from '@/theme/typography';
import { useToastEffects } from '@/ui/overlay/useToastEffects';

import { startApp, useStartupStore } from './startApp';

// Only expo-router's own entry holds the splash screen while the fonts load.
void preventAutoHideAsync();

const FONT_FILES = {
  [fonts.title]: BricolageGrotesque_700Bold,
  [fonts.body]: NunitoSans_400Regular,
  [fonts.bodyBold]: NunitoSans_800ExtraBold,
  [fonts.number]: SpaceGrotesk_700Bold,
};

const SHEET_OPTIONS = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 180,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

function RootStack(): ReactNode {
  const { colors } = useTheme();
  useToastEffects();
  useReminderNavigation();
  usePhotoPickRecovery();
  const pageOptions = { headerShown: false, contentStyle: { backgroundColor: colors.background } };
  return (
    <Stack
      screenOptions={({ route }) =>
        route.name.startsWith('(sheets)/') ? SHEET_OPTIONS : pageOptions
      }
    />
  );
}

export function RootLayout(): ReactNode {
  const services = useServices();
  const { colors, isDark } = useTheme();
  const themeSetting = useSetting('theme');
  const startupError = useStartupStore((state) => state.error);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => services.system.setColorScheme(themeSetting), [services, themeSetting]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {startupError ? (
          <DatabaseErrorScreen error={startupError} onRetry={() => startApp(services)} />
        ) : (
          <RootStack />
        )}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
