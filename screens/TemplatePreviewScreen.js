import { Button } from '../components/controls/Button';
import { IconTile } from '../components/IconTile';
import { RowGroup } from '../components/layout/Card';
import { ListRow } from '../components/layout/ListRow';
import { Screen, ScrollContent } from '../components/layout/Screen';
import { Section } from '../components/layout/Section';
import { ScenarioHeading } from '../components/scenarios/ScenarioHeading';
import { TEMPLATES } from '../constants/templates';
import { useOperations } from '../hooks/useAppContext';
import { useLocale } from '../hooks/useLocale';
import { findById } from '../utils/collections';
import { createTemplateDraft } from '../utils/templateDraft';

export function TemplatePreviewScreen({ navigation, route }) {
  const { t } = useLocale();
  const { createScenario } = useOperations();
  const draft = createTemplateDraft(findById(TEMPLATES, route.params.templateId), t);

  async function createFromTemplate() {
    const scenarioId = await createScenario(draft);
    navigation.popTo('Tabs');
    navigation.navigate('ScenarioDetail', { scenarioId });
  }

  return (
    <Screen
      title={t('templatePreview.title')}
      footer={<Button label={t('templatePreview.use')} onPress={createFromTemplate} />}
    >
      <ScrollContent>
        <ScenarioHeading scenario={draft} detail={t('templatePreview.hint')} />
        <Section title={t('common.actionCount', { count: draft.actions.length })}>
          <RowGroup>
            {draft.actions.map(({ title, icon }) => (
              <ListRow
                key={title}
                leading={<IconTile icon={icon ?? draft.icon} color={draft.color} size={36} />}
                title={title}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
