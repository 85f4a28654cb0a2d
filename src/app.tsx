import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { BackgroundSync } from '@/components/state/background-sync';
import { CrashScreen } from '@/components/state/crash-screen';
import { ToastHost } from '@/components/ui/toast';
import { useAppFonts } from '@/hooks/use-app-fonts';
import { RootNavigator } from '@/navigation/root-navigator';
import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/services';
import { StoreProvider } from '@/store/store-provider';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const areFontsReady = useAppFonts();
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="dark" />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <StoreProvider>
                <BackgroundSync />
                {areFontsReady && <RootNavigator onReady={SplashScreen.hide} />}
              </StoreProvider>
            </ErrorBoundary>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
