import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { render, screen } from '@testing-library/react-native';

import { DateTimePicker } from '../../services/DateTimePicker';
import { describeOnPlatform } from '../support/nativeModules';
import { waitForBackgroundWork } from '../support/session';

const PICKED_MS = Date.UTC(2027, 0, 22, 5, 15);
const onChange = jest.fn();
const onClose = jest.fn();

function createPicker() {
  const options = {
    language: 'es',
    uses24HourClock: true,
    firstWeekday: 2,
    isDark: true,
    confirmLabel: 'Listo',
    cancelLabel: 'Cancelar',
  };
  return (
    <DateTimePicker
      mode="time"
      valueMs={Date.now()}
      options={options}
      onChange={onChange}
      onClose={() => onClose()}
    />
  );
}

describeOnPlatform('ios', () => {
  test('uses the app’s language and theme with the device’s clock and first weekday', () => {
    render(createPicker());

    expect(screen.UNSAFE_getByType(NativeDateTimePicker).props).toMatchObject({
      locale: 'es-u-fw-mon-hc-h23',
      themeVariant: 'dark',
    });
  });

  test('reports a change of the native view', () => {
    render(createPicker());

    screen.root.props.onChange({ nativeEvent: { timestamp: PICKED_MS } });

    expect(onChange).toHaveBeenCalledWith(PICKED_MS);
  });
});

describeOnPlatform('android', () => {
  test('opens one dialog, with translated buttons, however often it renders', () => {
    mockAndroidDialogDismissal();
    const openDialog = jest.spyOn(DateTimePickerAndroid, 'open');

    render(createPicker()).rerender(createPicker());

    expect(openDialog.mock.calls).toMatchObject([
      [
        {
          is24Hour: true,
          firstDayOfWeek: 1,
          positiveButton: { label: 'Listo' },
          negativeButton: { label: 'Cancelar' },
        },
      ],
    ]);
  });

  test('reports the chosen time and closes', async () => {
    mockAndroidDialogDateChange(new Date(PICKED_MS));

    render(createPicker());
    await waitForBackgroundWork();

    expect(onChange).toHaveBeenCalledWith(PICKED_MS);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes without a change when it is dismissed', async () => {
    mockAndroidDialogDismissal();

    render(createPicker());
    await waitForBackgroundWork();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
