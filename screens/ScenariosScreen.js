import { useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '../components/controls/Button';
import { IconButton } from '../components/controls/IconButton';
import { PlusIcon } from '../components/icons';
import { EmptyState } from '../components/layout/EmptyState';
import { ReorderableList } from '../components/layout/ReorderableList';
import { layoutStyles, Screen, ScrollContent } from '../components/layout/Screen';
import { Section } from '../components/layout/Section';
import { ScenarioCard } from '../components/scenarios/ScenarioCard';
import { SummaryCard } from '../components/scenarios/SummaryCard';
import { TemplateList } from '../components/scenarios/TemplateList';
import { TileIllustration } from '../components/scenarios/TileIllustration';
import { useAppState, useOperations } from '../hooks/useAppContext';
import { useLocale } from '../hooks/useLocale';
import { groupBy } from '../utils/collections';

function NoScenarios({ onCreate, onRestore }) {
  const { t } = useLocale();
  return (
    <ScrollContent>
      <EmptyState
        illustration={<TileIllustration />}
        title={t('scenarios.emptyTitle')}
        message={t('scenarios.emptyMessage')}
      >
        <Button icon={PlusIcon} label={t('scenarios.create')} onPress={onCreate} />
      </EmptyState>
      <Section title={t('scenarios.orTemplate')}>
        <TemplateList />
        <Button variant="text" label={t('restore.heading')} onPress={onRestore} />
      </Section>
    </ScrollContent>
  );
}

function ScenarioList({ scenarios }) {
  const { t } = useLocale();
  const { reorderScenarios } = useOperations();
  const actions = useAppState((state) => state.actions);
  const actionsByScenario = useMemo(
    () => groupBy(actions, (action) => action.scenarioId),
    [actions],
  );

  return (
    <ReorderableList
      records={scenarios}
      header={
        <View style={layoutStyles.sections}>
          <SummaryCard />
          <Section title={t('scenarios.heading')} />
        </View>
      }
      renderRow={(scenario, rowProps) => (
        <ScenarioCard
          scenario={scenario}
          actionCount={actionsByScenario.get(scenario.id)?.length ?? 0}
          rowProps={rowProps}
        />
      )}
      onReorder={reorderScenarios}
    />
  );
}

export function ScenariosScreen({ navigation }) {
  const { t } = useLocale();
  const scenarios = useAppState((state) => state.scenarios);
  const openEditor = () => navigation.navigate('ScenarioEditor');

  return (
    <Screen
      isTab
      title={t('common.appName')}
      trailing={
        <IconButton icon={PlusIcon} label={t('scenarioEditor.newTitle')} onPress={openEditor} />
      }
    >
      {scenarios.length === 0 ? (
        <NoScenarios onCreate={openEditor} onRestore={() => navigation.navigate('Backup')} />
      ) : (
        <ScenarioList scenarios={scenarios} />
      )}
    </Screen>
  );
}
