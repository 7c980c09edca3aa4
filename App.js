import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FeedbackProvider } from './components/providers/FeedbackProvider';
import { LocaleProvider } from './components/providers/LocaleProvider';
import { ThemeProvider } from './components/providers/ThemeProvider';
import { AppContext, useAppState, useOperations, useServices } from './hooks/useAppContext';
import { RootNavigator } from './navigation/RootNavigator';
import { LoadErrorScreen, RenderErrorScreen } from './screens/RecoveryScreen';
import { createAppStore } from './stores/createAppStore';
import { FONT_FILES } from './styles/fonts';

/** Renders nothing, behind the splash screen, until the fonts and the data have loaded. */
function AppContent() {
  const { splashScreen } = useServices();
  const { loadState } = useOperations();
  const status = useAppState((state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    loadState();
  }, [loadState]);

  useEffect(() => {
    if (!isLoading) splashScreen.hide();
  }, [isLoading, splashScreen]);

  if (isLoading) return null;
  return (
    <FeedbackProvider>
      <ErrorBoundary FallbackComponent={RenderErrorScreen}>
        {status === 'ready' ? <RootNavigator /> : <LoadErrorScreen />}
      </ErrorBoundary>
    </FeedbackProvider>
  );
}

/** `services` gives the app its storage and device capabilities; see services/createServices.js. */
export function App({ services }) {
  const [appContext] = useState(() => ({ services, ...createAppStore(services) }));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={appContext}>
          <LocaleProvider>
            <ThemeProvider>
              <AppContent />
            </ThemeProvider>
          </LocaleProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
