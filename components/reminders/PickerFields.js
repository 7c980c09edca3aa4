import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useAppContext';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../styles/tokens';
import { toLocalDate, toTimeMs, toTimeOfDay } from '../../utils/dates';
import { capitalizeText } from '../../utils/formatter';
import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { CalendarDaysIcon, ClockIcon } from '../icons';
import { Card } from '../layout/Card';
import { Section } from '../layout/Section';

// No time zone changes its clock on this date or at this time, so a picker shows the exact value.
const TIME_PICKER_DATE = '2025-01-15';
const DATE_PICKER_TIME = '12:00';

function PickerField({ label, text, textVariant, icon: Icon, ...pickerProps }) {
  const { DateTimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const { t, language, uses24HourClock, firstWeekday } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const options = {
    language,
    uses24HourClock,
    firstWeekday,
    isDark,
    accentColor: colors.primary,
    confirmLabel: t('common.done'),
    cancelLabel: t('common.cancel'),
  };

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Section title={label}>
      <Card>
        <Touchable
          label={`${label}, ${text}`}
          aria-expanded={isOpen}
          style={styles.row}
          onPress={togglePicker}
        >
          <AppText variant={textVariant} style={styles.text}>
            {text}
          </AppText>
          <Icon size={22} color={colors.text} />
        </Touchable>
        {isOpen && (
          <View style={styles.picker}>
            <DateTimePicker {...pickerProps} options={options} onClose={() => setIsOpen(false)} />
          </View>
        )}
      </Card>
    </Section>
  );
}

export function TimeField({ label, timeOfDay, onChange }) {
  const { formatter } = useLocale();
  return (
    <PickerField
      mode="time"
      label={label}
      text={formatter.formatTimeOfDay(timeOfDay)}
      textVariant="display"
      icon={ClockIcon}
      valueMs={toTimeMs(TIME_PICKER_DATE, timeOfDay)}
      onChange={(timeMs) => onChange(toTimeOfDay(timeMs))}
    />
  );
}

export function DateField({ label, localDate, onChange }) {
  const { formatter } = useLocale();
  return (
    <PickerField
      mode="date"
      label={label}
      text={capitalizeText(formatter.formatLongDate(localDate))}
      textVariant="cardTitle"
      icon={CalendarDaysIcon}
      valueMs={toTimeMs(localDate, DATE_PICKER_TIME)}
      onChange={(timeMs) => onChange(toLocalDate(timeMs))}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
  picker: { alignItems: 'center' },
});
