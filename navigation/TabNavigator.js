import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Touchable } from '../components/controls/Touchable';
import { HistoryIcon, ListChecksIcon, SettingsIcon } from '../components/icons';
import { useLocale } from '../hooks/useLocale';
import { createStyleHook, useTheme } from '../hooks/useTheme';
import { HistoryScreen } from '../screens/HistoryScreen';
import { ScenariosScreen } from '../screens/ScenariosScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../styles/tokens';

const Tab = createBottomTabNavigator();

const TABS = [
  {
    name: 'Scenarios',
    component: ScenariosScreen,
    icon: ListChecksIcon,
    labelKey: 'scenarios.tab',
  },
  { name: 'History', component: HistoryScreen, icon: HistoryIcon, labelKey: 'history.title' },
  { name: 'Settings', component: SettingsScreen, icon: SettingsIcon, labelKey: 'settings.title' },
];

// The library's bar has a fixed height, which cuts scaled labels, and English spoken labels on iOS.
function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocale();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon: Icon, labelKey }, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'text' : 'textTertiary';
          return (
            <Touchable
              key={name}
              role="tab"
              label={t(labelKey)}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon size={24} strokeWidth={isSelected ? 2.5 : 1.75} color={colors[tone]} />
              <AppText variant="small" tone={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
    tabs: {
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      alignSelf: 'center',
      flexDirection: 'row',
    },
    tab: {
      flexGrow: 1,
      minWidth: '30%',
      minHeight: sizes.row,
      alignItems: 'center',
      gap: 2,
      paddingTop: 10,
      paddingBottom: spacing.sm,
      borderRadius: radii.control,
    },
  }),
);
