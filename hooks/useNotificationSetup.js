import { rethrowAs } from '../utils/AppError';
import { useGetState, useOperations, useServices } from './useAppContext';
import { useFeedback } from './useFeedback';
import { useLocale } from './useLocale';

/** The steps that lead the user to the system permissions that reminders need. */
export function useNotificationSetup() {
  const { systemSettings } = useServices();
  const { requestNotificationPermission } = useOperations();
  const getState = useGetState();
  const { confirmAction } = useFeedback();
  const { t } = useLocale();

  function openExactAlarmSettings() {
    return systemSettings.openExactAlarmSettings().catch(rethrowAs('settingsUnavailable'));
  }

  /** Shows the system prompt while there is one, and the system settings after that. */
  function openNotificationSettings() {
    return getState().notificationPermission?.canRequest
      ? requestNotificationPermission()
      : systemSettings.openAppSettings().catch(rethrowAs('settingsUnavailable'));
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

  return { openExactAlarmSettings, openNotificationSettings, requestPermissions };
}
