import { useGetState, useOperations, useServices } from './useAppContext';
import { useFeedback } from './useFeedback';
import { useLocale } from './useLocale';
import { useSystemSettings } from './useSystemSettings';

/** The steps that lead the user to the system permissions that reminders need. */
export function useNotificationSetup() {
  const { systemSettings } = useServices();
  const { openAppSettings, openExactAlarmSettings } = useSystemSettings();
  const { requestNotificationPermission } = useOperations();
  const getState = useGetState();
  const { confirmAction } = useFeedback();
  const { t } = useLocale();

  /** Shows the system prompt while there is one, and the system settings after that. */
  function openNotificationSettings() {
    return getState().notificationPermission?.canRequest
      ? requestNotificationPermission()
      : openAppSettings();
  }

  async function requestPermissions({ isFirstReminder }) {
    await requestNotificationPermission();
    if (!isFirstReminder || !systemSettings.hasExactAlarmSetting()) return;
    const isConfirmed = await confirmAction({
      title: t('exactAlarm.title'),
      message: t('exactAlarm.message'),
      cancelLabel: t('exactAlarm.notNow'),
      confirmLabel: t('common.openSettings'),
      confirmVariant: 'primary',
    });
    if (isConfirmed) await openExactAlarmSettings();
  }

  return { openNotificationSettings, requestPermissions };
}
