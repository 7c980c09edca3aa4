import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useOperations } from '../../hooks/useAppContext';
import { useLocale } from '../../hooks/useLocale';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Toggle } from '../controls/Toggle';
import { Touchable } from '../controls/Touchable';
import { BellOffIcon } from '../icons';
import { Card } from '../layout/Card';
import { getNextText, getScheduleText, getTimeText, getWarningText } from './reminderText';

/** `status` is an element of useReminderStatuses. */
export function ReminderCard({ status }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const locale = useLocale();
  const { setReminderEnabled } = useOperations();
  const { reminder, nextFireAt, warning } = status;
  const isOn = reminder.enabled && nextFireAt !== null;
  const timeText = getTimeText(reminder, locale);
  const scheduleText = getScheduleText(reminder, locale);
  const nextText = getNextText(status, locale);

  function openEditor() {
    navigation.navigate('ReminderEditor', {
      scenarioId: reminder.scenarioId,
      reminderId: reminder.id,
    });
  }

  return (
    <Card>
      <View style={styles.row}>
        <Touchable
          label={`${timeText}, ${scheduleText}, ${nextText}`}
          style={styles.main}
          onPress={openEditor}
        >
          <AppText variant="display" tone={isOn ? 'text' : 'textTertiary'}>
            {timeText}
          </AppText>
          <AppText variant="strong">{scheduleText}</AppText>
          <AppText variant="caption" tone="textTertiary">
            {nextText}
          </AppText>
        </Touchable>
        <View style={styles.toggle}>
          <Toggle
            label={`${timeText}, ${scheduleText}`}
            isOn={isOn}
            onChange={(enabled) => setReminderEnabled(reminder.id, enabled)}
          />
        </View>
      </View>
      {warning && (
        <View style={styles.warning}>
          <BellOffIcon size={16} color={colors.warning} />
          <AppText variant="label" tone="warning" style={styles.warningText}>
            {getWarningText(status, locale)}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    main: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', flexBasis: 200, padding: spacing.lg },
    toggle: { padding: spacing.lg },
    warning: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
      backgroundColor: colors.warningFill,
    },
    warningText: { flex: 1 },
  }),
);
