import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/controls/Button';
import { TextButton } from '../components/controls/TextButton';
import { OverflowMenu } from '../components/feedback/OverflowMenu';
import { CopyIcon, ListPlusIcon, ListTodoIcon, PlayIcon, PlusIcon } from '../components/icons';
import { ReorderableList } from '../components/layout/ReorderableList';
import { layoutStyles, Screen } from '../components/layout/Screen';
import { Section } from '../components/layout/Section';
import { SwipeToDelete } from '../components/layout/SwipeToDelete';
import { ActionRow } from '../components/scenarios/ActionRow';
import { ScenarioHeading } from '../components/scenarios/ScenarioHeading';
import { ScenarioLinks } from '../components/scenarios/ScenarioLinks';
import { useOperations } from '../hooks/useAppContext';
import { useDeleteAction } from '../hooks/useDeleteAction';
import { useFeedback } from '../hooks/useFeedback';
import { useLastCompletion } from '../hooks/useLastCompletion';
import { useLocale } from '../hooks/useLocale';
import { useRunLauncher } from '../hooks/useRunLauncher';
import { useScenario, useScenarioRecords } from '../hooks/useScenario';
import { createCopyName } from '../utils/copyName';

export function ScenarioDetailScreen({ navigation, route }) {
  const { scenarioId } = route.params;
  const { t } = useLocale();
  const { duplicateScenario, reorderActions } = useOperations();
  const { showToast } = useFeedback();
  const { startRun } = useRunLauncher();
  const deleteAction = useDeleteAction();
  const scenario = useScenario(scenarioId);
  const actions = useScenarioRecords('actions', scenarioId);
  const { isToday, longLabel } = useLastCompletion(scenarioId);
  if (!scenario) return <Screen />;
  const hasActions = actions.length > 0;

  function openScreen(routeName, params) {
    navigation.navigate(routeName, { scenarioId, ...params });
  }

  async function openDuplicate() {
    const copyId = await duplicateScenario(scenarioId, createCopyName(scenario.name, t));
    navigation.replace('ScenarioDetail', { scenarioId: copyId });
    showToast(t('scenarioDetail.duplicated'));
  }

  const menuItems = [
    hasActions && {
      icon: ListTodoIcon,
      title: t('chooseActions.title'),
      onPress: () => openScreen('ChooseActions'),
    },
    { icon: CopyIcon, title: t('scenarioDetail.duplicate'), onPress: openDuplicate },
  ].filter(Boolean);

  const listHeader = (
    <View style={layoutStyles.sections}>
      <ScenarioHeading scenario={scenario} detail={isToday ? null : longLabel} />
      <ScenarioLinks scenarioId={scenarioId} />
      <Section title={t('common.actionCount', { count: actions.length })} />
    </View>
  );

  const listFooter = (
    <Section>
      <Button
        variant="dashed"
        icon={PlusIcon}
        label={t('scenarioDetail.addAction')}
        onPress={() => openScreen('ActionEditor')}
      />
      <Button
        variant="text"
        icon={ListPlusIcon}
        label={t('actionList.title')}
        onPress={() => openScreen('ActionList')}
      />
      {actions.length > 1 && (
        <AppText variant="caption" tone="textTertiary" isCentered>
          {t('scenarioDetail.gestureHint')}
        </AppText>
      )}
    </Section>
  );

  return (
    <Screen
      trailing={
        <>
          <TextButton label={t('common.edit')} onPress={() => openScreen('ScenarioEditor')} />
          <OverflowMenu items={menuItems} />
        </>
      }
      footer={
        <>
          {!hasActions && (
            <AppText variant="caption" tone="textSecondary" isCentered>
              {t('errors.actionRequired')}
            </AppText>
          )}
          <Button
            icon={PlayIcon}
            label={t('common.startRun')}
            isDisabled={!hasActions}
            onPress={() => startRun(scenarioId)}
          />
        </>
      }
    >
      <ReorderableList
        records={actions}
        header={listHeader}
        footer={listFooter}
        renderRow={(action, rowProps) => (
          <SwipeToDelete
            onDelete={() => deleteAction(action)}
            renderRow={(swipeProps) => (
              <ActionRow
                action={action}
                scenario={scenario}
                onPress={() => openScreen('ActionEditor', { actionId: action.id })}
                {...rowProps}
                {...swipeProps}
              />
            )}
          />
        )}
        onReorder={(orderedIds) => reorderActions(scenarioId, orderedIds)}
        onDelete={deleteAction}
      />
    </Screen>
  );
}
