import { fontFamilies } from '../../styles/tokens';
import { toLocalDate, toTimeMs, toTimeOfDay } from '../../utils/dates';

/** The browser's date or time input stands in for the native picker. */
export function DateTimePicker({ mode, valueMs, options, onChange }) {
  const localDate = toLocalDate(valueMs);
  const timeOfDay = toTimeOfDay(valueMs);

  function handleChange({ target: { value } }) {
    if (value === '') return;
    onChange(mode === 'date' ? toTimeMs(value, timeOfDay) : toTimeMs(localDate, value));
  }

  return (
    <input
      autoFocus
      type={mode}
      defaultValue={mode === 'date' ? localDate : timeOfDay}
      style={{
        marginBottom: 16,
        padding: 12,
        font: `18px ${fontFamilies.medium}`,
        colorScheme: options.isDark ? 'dark' : 'light',
      }}
      onChange={handleChange}
    />
  );
}
