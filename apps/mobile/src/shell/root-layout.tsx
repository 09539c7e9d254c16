import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useDeviceState } from '../data/app-context';
import { Toasts } from '../ui/toasts';
import { useNavigationTheme } from './navigation-theme';
import { useWakeOnReturn } from './use-wake-on-return';

export function RootLayout() {
  const isSignedIn = useDeviceState(({ account }) => account !== null);
  const needsSignIn = useDeviceState(({ account }) => account === null || account.isExpired);
  useWakeOnReturn();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={useNavigationTheme()}>
          <StatusBar />
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn} redirectTo="/sign-in">
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={needsSignIn} redirectTo="/">
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
          <Toasts />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
