import { Button } from '../components/controls/Button';
import { SegmentedControl } from '../components/controls/SegmentedControl';
import {
  AlarmClockIcon,
  ArchiveIcon,
  BellIcon,
  ExternalLinkIcon,
  ImageIcon,
  InfoIcon,
  SmartphoneIcon,
  SunMoonIcon,
} from '../components/icons';
import { RowGroup } from '../components/layout/Card';
import { ListRow } from '../components/layout/ListRow';
import { Notice } from '../components/layout/Notice';
import { Screen, ScrollContent } from '../components/layout/Screen';
import { Section } from '../components/layout/Section';
import { LANGUAGE_OPTIONS } from '../constants/settings';
import { useAppState, useGetState, useOperations, useServices } from '../hooks/useAppContext';
import { useFeedback } from '../hooks/useFeedback';
import { useLocale } from '../hooks/useLocale';
import { useNotificationSetup } from '../hooks/useNotificationSetup';
import { useSystemSettings } from '../hooks/useSystemSettings';
import { selectLanguage } from '../stores/selectors';
import { getTranslator } from '../utils/i18n';

export function SettingsScreen({ navigation }) {
  const { t } = useLocale();
  const { systemSettings } = useServices();
  const { setLanguage, deleteAllData } = useOperations();
  const getState = useGetState();
  const { confirmAction, showToast } = useFeedback();
  const { openNotificationSettings } = useNotificationSetup();
  const { openExactAlarmSettings } = useSystemSettings();
  const { language, appearance, photoRetentionDays } = useAppState((state) => state.settings);
  const permission = useAppState((state) => state.notificationPermission);
  const permissionText = permission?.isGranted ? t('settings.allowed') : t('settings.notAllowed');

  async function confirmDeleteAll() {
    const isConfirmed = await confirmAction({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      confirmLabel: t('settings.deleteAllConfirm'),
    });
    if (!isConfirmed) return;
    await deleteAllData();
    if (getState().status !== 'ready') return;
    // The reset may have changed the language.
    showToast(getTranslator(selectLanguage(getState()))('settings.deletedAll'));
  }

  return (
    <Screen isTab title={t('settings.title')}>
      <ScrollContent>
        <Section title={t('settings.language')}>
          <SegmentedControl
            label={t('settings.language')}
            options={LANGUAGE_OPTIONS.map((value) => ({ value, label: t(`languages.${value}`) }))}
            value={language}
            onChange={setLanguage}
          />
        </Section>
        <RowGroup>
          <ListRow
            icon={BellIcon}
            title={t('settings.notifications')}
            value={permission && permissionText}
            trailingIcon={ExternalLinkIcon}
            onPress={openNotificationSettings}
          />
          {systemSettings.hasExactAlarmSetting() && (
            <ListRow
              icon={AlarmClockIcon}
              title={t('exactAlarm.row')}
              subtitle={t('exactAlarm.rowHint')}
              trailingIcon={ExternalLinkIcon}
              onPress={openExactAlarmSettings}
            />
          )}
          <ListRow
            icon={SunMoonIcon}
            title={t('settings.appearance')}
            value={t(`appearances.${appearance}`)}
            onPress={() => navigation.navigate('Appearance')}
          />
        </RowGroup>
        <Section title={t('settings.yourData')}>
          <Notice
            icon={SmartphoneIcon}
            title={t('settings.deviceOnlyTitle')}
            message={t('settings.deviceOnlyMessage')}
          />
          <RowGroup>
            <ListRow
              icon={ImageIcon}
              title={t('retention.title')}
              value={t(`retention.periods.${photoRetentionDays ?? 'always'}`)}
              onPress={() => navigation.navigate('PhotoRetention')}
            />
            <ListRow
              icon={ArchiveIcon}
              title={t('backup.title')}
              onPress={() => navigation.navigate('Backup')}
            />
            <ListRow
              icon={InfoIcon}
              title={t('about.title')}
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
          <Button variant="danger" label={t('settings.deleteAll')} onPress={confirmDeleteAll} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
