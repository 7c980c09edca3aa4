import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useGetState } from '../hooks/useAppContext';
import { useTheme } from '../hooks/useTheme';
import { AboutScreen } from '../screens/AboutScreen';
import { ActionEditorScreen } from '../screens/ActionEditorScreen';
import { ActionListScreen } from '../screens/ActionListScreen';
import { AppearanceScreen } from '../screens/AppearanceScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CameraScreen } from '../screens/CameraScreen';
import { ChooseActionsScreen } from '../screens/ChooseActionsScreen';
import { HistoryEntryScreen } from '../screens/HistoryEntryScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { LicenseScreen } from '../screens/LicenseScreen';
import { PhotoRetentionScreen } from '../screens/PhotoRetentionScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { ReminderEditorScreen } from '../screens/ReminderEditorScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
import { RunScreen } from '../screens/RunScreen';
import { ScenarioDetailScreen } from '../screens/ScenarioDetailScreen';
import { ScenarioEditorScreen } from '../screens/ScenarioEditorScreen';
import { TemplatePreviewScreen } from '../screens/TemplatePreviewScreen';
import { TemplatesScreen } from '../screens/TemplatesScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { AppEvents } from './AppEvents';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const FADE = { animation: 'fade' };
// Zooming and paging would conflict with the back gesture.
const VIEWER_OPTIONS = { ...FADE, gestureEnabled: false };

function getEntryOptions({ route }) {
  return route.params.isJustFinished ? FADE : {};
}

// No screen is presented as a native modal, which would cover dialogs.
export function RootNavigator() {
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef();
  const getState = useGetState();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const [isReady, setIsReady] = useState(false);
  const [initialRouteName] = useState(getState().settings.onboardingSeen ? 'Tabs' : 'Welcome');

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme.navigation}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{ headerShown: false, animation }}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} options={FADE} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="TemplatePreview" component={TemplatePreviewScreen} />
        <Stack.Screen name="ScenarioEditor" component={ScenarioEditorScreen} />
        <Stack.Screen name="ScenarioDetail" component={ScenarioDetailScreen} />
        <Stack.Screen name="ScenarioHistory" component={HistoryScreen} />
        <Stack.Screen name="ActionEditor" component={ActionEditorScreen} />
        <Stack.Screen name="ActionList" component={ActionListScreen} />
        <Stack.Screen name="ChooseActions" component={ChooseActionsScreen} />
        <Stack.Screen name="Run" component={RunScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} options={FADE} />
        <Stack.Screen
          name="HistoryEntry"
          component={HistoryEntryScreen}
          options={getEntryOptions}
        />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={VIEWER_OPTIONS} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
        <Stack.Screen name="Appearance" component={AppearanceScreen} />
        <Stack.Screen name="PhotoRetention" component={PhotoRetentionScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
      </Stack.Navigator>
      {isReady && <AppEvents navigationRef={navigationRef} />}
    </NavigationContainer>
  );
}
