import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useAppState, useServices } from '../../hooks/useAppContext';
import { ThemeContext } from '../../hooks/useTheme';
import { darkTheme, lightTheme } from '../../styles/themes';

export function ThemeProvider({ children }) {
  const { systemSettings } = useServices();
  const appearance = useAppState((state) => state.settings.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    systemSettings.setAppearance(appearance);
  }, [systemSettings, appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={theme.paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}
