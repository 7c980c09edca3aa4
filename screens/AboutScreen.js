import appConfig from '../app.json';
import { AppText } from '../components/AppText';
import { AppMark } from '../components/AppMark';
import { RowGroup } from '../components/layout/Card';
import { EmptyState } from '../components/layout/EmptyState';
import { ListRow } from '../components/layout/ListRow';
import { Screen, ScrollContent } from '../components/layout/Screen';
import { Section } from '../components/layout/Section';
import LICENSES from '../constants/licenses.json';
import { useLocale } from '../hooks/useLocale';

export function AboutScreen({ navigation }) {
  const { t } = useLocale();
  return (
    <Screen title={t('about.title')}>
      <ScrollContent>
        <EmptyState
          illustration={<AppMark />}
          title={t('common.appName')}
          message={t('about.version', { version: appConfig.expo.version })}
        />
        <Section title={t('about.privacyTitle')}>
          <AppText>{t('about.privacyMessage')}</AppText>
        </Section>
        <Section title={t('about.careTitle')}>
          <AppText>{t('about.careMessage')}</AppText>
        </Section>
        <Section title={t('about.licenses')}>
          <RowGroup>
            {Object.entries(LICENSES).map(([asset, license]) => (
              <ListRow
                key={asset}
                title={t(`about.assets.${asset}`, { name: license.name })}
                subtitle={license.licenseName}
                onPress={() => navigation.navigate('License', { asset })}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
