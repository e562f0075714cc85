import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { TimerBar } from '../src/components/timers/TimerBar';
import { ScreenAccessoryContext, SheetProvider, ToastHost } from '../src/components/ui';
import { useStackScreenOptions } from '../src/hooks/ui/useStackScreenOptions';
import { useSessionStore } from '../src/stores/sessionStore';
import { useFontsReady } from '../src/theme';

export { RootErrorBoundary as ErrorBoundary } from '../src/components/navigation/RootErrorBoundary';

export default function RootLayout(): ReactElement | null {
  const areFontsReady = useFontsReady();

  useEffect(() => {
    if (areFontsReady) {
      SplashScreen.hide();
    }
  }, [areFontsReady]);

  if (!areFontsReady) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SheetProvider>
          <ScreenAccessoryContext value={<TimerBar />}>
            <RootStack />
          </ScreenAccessoryContext>
        </SheetProvider>
        <ToastHost />
        <StatusBar style="auto" />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactElement {
  const screenOptions = useStackScreenOptions();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const hasProfile = useSessionStore((state) => Boolean(state.account?.user.handle));

  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={isSignedIn && hasProfile}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !hasProfile}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
