// The app's root. Each entry passes in its own ports and the API's address.

import './src/i18n';

import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { ConfirmProvider, ToastProvider } from './src/components';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { ServicesProvider } from './src/context/ServicesContext';
import { usePreferences } from './src/hooks/usePreferences';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppPorts } from './src/ports';
import { ColorSchemeProvider } from './src/theme';

interface AppProps {
  ports: AppPorts;
  apiUrl: string;
}

interface ThemedAppProps {
  systemScheme: 'light' | 'dark';
}

function ThemedApp({ systemScheme }: ThemedAppProps): ReactNode {
  const { theme } = usePreferences().preferences;
  const scheme = theme === 'system' ? systemScheme : theme;

  return (
    <ColorSchemeProvider scheme={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ToastProvider>
        <ConfirmProvider>
          <RootNavigator />
        </ConfirmProvider>
      </ToastProvider>
    </ColorSchemeProvider>
  );
}

export function App({ ports, apiUrl }: AppProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ColorSchemeProvider scheme={systemScheme}>
          <ErrorBoundary>
            <ServicesProvider ports={ports} apiUrl={apiUrl}>
              <ThemedApp systemScheme={systemScheme} />
            </ServicesProvider>
          </ErrorBoundary>
        </ColorSchemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
