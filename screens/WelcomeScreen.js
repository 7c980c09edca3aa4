import { Button } from '../components/controls/Button';
import { BellIcon, CameraIcon, ListChecksIcon, SmartphoneIcon } from '../components/icons';
import { RowGroup } from '../components/layout/Card';
import { EmptyState } from '../components/layout/EmptyState';
import { ListRow } from '../components/layout/ListRow';
import { Notice } from '../components/layout/Notice';
import { ScreenFrame, ScrollContent } from '../components/layout/Screen';
import { Section } from '../components/layout/Section';
import { TileIllustration } from '../components/scenarios/TileIllustration';
import { useOperations } from '../hooks/useAppContext';
import { useLocale } from '../hooks/useLocale';
import { logError } from '../utils/logError';

export function WelcomeScreen({ navigation }) {
  const { t } = useLocale();
  const { completeOnboarding } = useOperations();

  async function openRoutes(routeNames) {
    // Non-fatal: this screen shows once more at the next launch.
    await completeOnboarding().catch(logError);
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map((name) => ({ name })),
    });
  }

  return (
    <ScreenFrame
      footer={<Button label={t('welcome.start')} onPress={() => openRoutes(['Tabs'])} />}
    >
      <ScrollContent>
        <EmptyState
          illustration={<TileIllustration />}
          title={t('welcome.title')}
          message={t('welcome.message')}
        />
        <Section>
          <RowGroup>
            <ListRow
              icon={ListChecksIcon}
              title={t('welcome.listsTitle')}
              subtitle={t('welcome.listsMessage')}
            />
            <ListRow
              icon={CameraIcon}
              title={t('welcome.photosTitle')}
              subtitle={t('welcome.photosMessage')}
            />
            <ListRow
              icon={BellIcon}
              title={t('welcome.remindersTitle')}
              subtitle={t('welcome.remindersMessage')}
            />
          </RowGroup>
          <Notice
            icon={SmartphoneIcon}
            title={t('settings.deviceOnlyTitle')}
            message={t('welcome.deviceOnlyMessage')}
          />
          <Button
            variant="text"
            label={t('restore.heading')}
            onPress={() => openRoutes(['Tabs', 'Backup'])}
          />
        </Section>
      </ScrollContent>
    </ScreenFrame>
  );
}
