import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';

import { BackupSheet } from '@/components/backup/BackupSheet';
import { AccountChangeSheet } from '@/components/sending/AccountChangeSheet';
import { UnconfirmedDialogsSheet } from '@/components/sending/UnconfirmedDialogsSheet';
import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useStartup } from '@/hooks/useStartup';
import { createI18n } from '@/i18n/createI18n';
import type { Adapters } from '@/interfaces/adapters';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesProvider } from '@/providers/ServicesProvider';
import { FatalErrorScreen } from '@/screens/FatalErrorScreen';
import { SplashScreen } from '@/screens/SplashScreen';
import type { Services } from '@/services/serviceContext';
import { createServiceLoader } from '@/services/startServices';
import { layout } from '@/styles/layout';
import { colors } from '@/styles/theme';

interface AppProps {
  adapters: Adapters;
  getServices: () => Promise<Services>;
}

function AppContent({ adapters, getServices }: AppProps): ReactElement {
  const { result, retryStartup } = useStartup(adapters, getServices);
  if (!result) return <SplashScreen />;
  if (result.outcome !== 'ready')
    return <FatalErrorScreen adapters={adapters} cause={result.outcome} onRestart={retryStartup} />;

  return (
    <ErrorBoundary
      onError={(error) => adapters.crashReporter.reportError(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <FatalErrorScreen adapters={adapters} cause="crash" onRestart={resetErrorBoundary} />
      )}
    >
      <ServicesProvider services={result.services}>
        <SheetHost>
          <SafeAreaView edges={['left', 'right']} style={layout.fill}>
            <RootNavigator />
          </SafeAreaView>
          <UnconfirmedDialogsSheet />
          <AccountChangeSheet />
          <BackupSheet />
        </SheetHost>
        <ToastHost />
      </ServicesProvider>
    </ErrorBoundary>
  );
}

function App({ adapters, getServices }: AppProps): ReactElement {
  const { system } = adapters;
  const [i18n] = useState(() => createI18n(system.getLanguage()));

  useEffect(() => system.lockPhoneOrientation(), [system]);
  useEffect(
    () =>
      system.subscribeToForeground(() => {
        if (system.getLanguage() !== i18n.language) void i18n.changeLanguage(system.getLanguage());
      }),
    [system, i18n],
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <StatusBar style="light" />
            <AppContent adapters={adapters} getServices={getServices} />
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Call it once for each JavaScript runtime. Android can mount the result several times. */
export function createRootComponent(adapters: Adapters): () => ReactElement {
  const getServices = createServiceLoader(adapters);
  return function Root() {
    return <App adapters={adapters} getServices={getServices} />;
  };
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.header },
});
