import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/controls/Button';
import { BellIcon, PlusIcon } from '../components/icons';
import { IconTile } from '../components/IconTile';
import { EmptyState } from '../components/layout/EmptyState';
import { Screen, ScrollContent } from '../components/layout/Screen';
import { Section } from '../components/layout/Section';
import { ReminderCard } from '../components/reminders/ReminderCard';
import { MAX_REMINDERS_PER_SCENARIO } from '../constants/limits';
import { useAppState } from '../hooks/useAppContext';
import { useLocale } from '../hooks/useLocale';
import { useNotificationSetup } from '../hooks/useNotificationSetup';
import { useReminderStatuses } from '../hooks/useReminderStatuses';
import { useScenario } from '../hooks/useScenario';
import { spacing } from '../styles/tokens';

export function RemindersScreen({ navigation, route }) {
  const { scenarioId } = route.params;
  const { t } = useLocale();
  const { openNotificationSettings } = useNotificationSetup();
  const scenario = useScenario(scenarioId);
  const statuses = useReminderStatuses(scenarioId);
  const isPermissionDenied = useAppState(
    (state) => state.notificationPermission?.isGranted === false,
  );
  if (!scenario) return <Screen />;
  const limit = MAX_REMINDERS_PER_SCENARIO;
  const isAtLimit = statuses.length >= limit;

  return (
    <Screen
      title={t('reminders.title')}
      footer={
        <Button
          icon={PlusIcon}
          label={t('reminders.add')}
          isDisabled={isAtLimit}
          onPress={() => navigation.navigate('ReminderEditor', { scenarioId })}
        />
      }
    >
      <ScrollContent>
        <Section>
          <View style={styles.heading}>
            <IconTile icon={scenario.icon} color={scenario.color} size={32} />
            <AppText variant="strong" style={styles.name}>
              {scenario.name}
            </AppText>
            <AppText variant="caption" tone="textTertiary">
              {t('reminders.usage', { used: statuses.length, limit })}
            </AppText>
          </View>
          {isAtLimit && (
            <AppText variant="caption" tone="textSecondary">
              {t('errors.reminderLimit', { limit })}
            </AppText>
          )}
          {statuses.map((status) => (
            <ReminderCard key={status.reminder.id} status={status} />
          ))}
          {statuses.length === 0 && (
            <EmptyState
              icon={BellIcon}
              title={t('reminders.emptyTitle')}
              message={t('reminders.emptyMessage')}
            />
          )}
          {statuses.length > 0 && isPermissionDenied && (
            <Button
              variant="secondary"
              label={t('reminders.turnOnNotifications')}
              onPress={openNotificationSettings}
            />
          )}
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
