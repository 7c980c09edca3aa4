import { rethrowAs } from '../utils/AppError';
import { useServices } from './useAppContext';

/** Opens pages of the system settings. A failure rejects with the steps to get there by hand. */
export function useSystemSettings() {
  const { systemSettings } = useServices();
  const rethrowError = rethrowAs('settingsUnavailable');
  return {
    openAppSettings: () => systemSettings.openAppSettings().catch(rethrowError),
    openExactAlarmSettings: () => systemSettings.openExactAlarmSettings().catch(rethrowError),
  };
}
