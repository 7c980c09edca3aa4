import { StyleSheet, View } from 'react-native';

import { Button } from '../components/controls/Button';
import { IconButton } from '../components/controls/IconButton';
import { TextField } from '../components/controls/TextField';
import { LayoutTemplateIcon, TrashIcon } from '../components/icons';
import { IconTile } from '../components/IconTile';
import { Card } from '../components/layout/Card';
import { ListRow } from '../components/layout/ListRow';
import { Screen, ScrollContent } from '../components/layout/Screen';
import { StylePickers } from '../components/scenarios/StylePickers';
import { DEFAULT_ICON } from '../constants/icons';
import { DEFAULT_COLOR } from '../constants/palette';
import { useGetState, useOperations } from '../hooks/useAppContext';
import { useEditorDraft } from '../hooks/useEditorDraft';
import { useFeedback } from '../hooks/useFeedback';
import { useLocale } from '../hooks/useLocale';
import { selectScenario } from '../stores/selectors';
import { validateScenarioName } from '../utils/validation';

const NEW_SCENARIO = { name: '', color: DEFAULT_COLOR, icon: DEFAULT_ICON };

export function ScenarioEditorScreen({ navigation, route }) {
  const scenarioId = route.params?.scenarioId;
  const { t } = useLocale();
  const { createScenario, updateScenario, deleteScenario } = useOperations();
  const getState = useGetState();
  const { confirmAction } = useFeedback();
  const { draft, error, scrollRef, updateDraft, checkDraft, allowClose } = useEditorDraft(
    () => selectScenario(getState(), scenarioId) ?? NEW_SCENARIO,
    ({ name }) => validateScenarioName(name),
  );

  async function saveScenario() {
    if (!checkDraft()) return;
    if (scenarioId) {
      await updateScenario(scenarioId, draft);
      allowClose();
      navigation.goBack();
    } else {
      const createdId = await createScenario(draft);
      allowClose();
      navigation.replace('ScenarioDetail', { scenarioId: createdId });
    }
  }

  async function confirmDelete() {
    const hasActiveRun = scenarioId in getState().activeRuns;
    const isConfirmed = await confirmAction({
      title: t('scenarioEditor.deleteTitle'),
      message: t(hasActiveRun ? 'scenarioEditor.deleteRunMessage' : 'scenarioEditor.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await deleteScenario(scenarioId);
    allowClose();
    navigation.popTo('Tabs');
  }

  return (
    <Screen
      title={scenarioId ? t('scenarioEditor.editTitle') : t('scenarioEditor.newTitle')}
      trailing={
        scenarioId && (
          <IconButton icon={TrashIcon} label={t('scenarioEditor.delete')} onPress={confirmDelete} />
        )
      }
      footer={<Button label={t('common.save')} onPress={saveScenario} />}
    >
      <ScrollContent ref={scrollRef}>
        <View style={styles.preview}>
          <IconTile icon={draft.icon} color={draft.color} size={72} />
        </View>
        <TextField
          label={t('scenarioEditor.name')}
          placeholder={t('scenarioEditor.namePlaceholder')}
          value={draft.name}
          error={error}
          returnKeyType="done"
          onChangeText={(name) => updateDraft({ name })}
        />
        {!scenarioId && (
          <Card>
            <ListRow
              icon={LayoutTemplateIcon}
              title={t('scenarios.orTemplate')}
              onPress={() => navigation.replace('Templates')}
            />
          </Card>
        )}
        <StylePickers draft={draft} updateDraft={updateDraft} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
});
