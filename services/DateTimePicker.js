import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const WEEKDAY_CODES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

/** The iOS picker takes its clock and first weekday from the locale, here a Unicode locale id. */
function getIosLocale({ language, uses24HourClock, firstWeekday }) {
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  return `${language}-u-fw-${WEEKDAY_CODES[firstWeekday - 1]}-hc-${hourCycle}`;
}

function InlinePicker({ mode, valueMs, options, onChange }) {
  return (
    <NativeDateTimePicker
      mode={mode}
      value={new Date(valueMs)}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={getIosLocale(options)}
      themeVariant={options.isDark ? 'dark' : 'light'}
      accentColor={options.accentColor}
      onValueChange={(_, date) => onChange(date.getTime())}
    />
  );
}

// The library's own component would reopen the dialog, and reset it, on every render.
function DialogPicker({ mode, valueMs, options, onChange, onClose }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(valueMs),
      is24Hour: options.uses24HourClock,
      firstDayOfWeek: options.firstWeekday - 1,
      positiveButton: { label: options.confirmLabel },
      negativeButton: { label: options.cancelLabel },
      onValueChange(_, date) {
        onChange(date.getTime());
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/** The native picker for `mode` 'date' or 'time'. It is open for as long as it is mounted. */
export const DateTimePicker = Platform.OS === 'ios' ? InlinePicker : DialogPicker;
