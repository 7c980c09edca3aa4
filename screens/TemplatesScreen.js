import { Screen, ScrollContent } from '../components/layout/Screen';
import { TemplateList } from '../components/scenarios/TemplateList';
import { useLocale } from '../hooks/useLocale';

export function TemplatesScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('templatePreview.listTitle')}>
      <ScrollContent>
        <TemplateList />
      </ScrollContent>
    </Screen>
  );
}
