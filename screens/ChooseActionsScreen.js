import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/controls/Button';
import { Chip } from '../components/controls/Chip';
import { PlayIcon } from '../components/icons';
import { Screen } from '../components/layout/Screen';
import { SelectionList } from '../components/scenarios/SelectionList';
import { useLocale } from '../hooks/useLocale';
import { useRunLauncher } from '../hooks/useRunLauncher';
import { useScenario, useScenarioRecords } from '../hooks/useScenario';
import { spacing } from '../styles/tokens';
import { getRecordId, toggleMembership } from '../utils/collections';

export function ChooseActionsScreen({ navigation, route }) {
  const { scenarioId } = route.params;
  const { t } = useLocale();
  const { prepareRun } = useRunLauncher();
  const scenario = useScenario(scenarioId);
  const actions = useScenarioRecords('actions', scenarioId);
  const [selectedIds, setSelectedIds] = useState([]);
  if (!scenario) return <Screen />;

  const options = actions.map(({ id, title, requiresPhoto }) => ({
    id,
    title,
    isSelected: selectedIds.includes(id),
    note: requiresPhoto ? t('run.needsPhoto') : null,
  }));
  const selectedCount = options.filter((option) => option.isSelected).length;
  const areAllSelected = selectedCount === actions.length;

  async function startSelection() {
    if (await prepareRun(scenarioId, selectedIds)) navigation.replace('Run', { scenarioId });
  }

  const header = (
    <View style={styles.header}>
      <AppText variant="caption" tone="textSecondary" style={styles.hint}>
        {t('chooseActions.hint')}
      </AppText>
      <Chip
        text={areAllSelected ? t('chooseActions.selectNone') : t('chooseActions.selectAll')}
        onPress={() => setSelectedIds(areAllSelected ? [] : actions.map(getRecordId))}
      />
    </View>
  );

  return (
    <Screen
      title={t('chooseActions.title')}
      footer={
        <Button
          icon={PlayIcon}
          label={t('chooseActions.start', { count: selectedCount })}
          isDisabled={selectedCount === 0}
          onPress={startSelection}
        />
      }
    >
      <SelectionList
        header={header}
        options={options}
        onToggle={(id) => setSelectedIds((currentIds) => toggleMembership(currentIds, id))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
