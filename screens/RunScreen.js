import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../components/controls/Button';
import { TextButton } from '../components/controls/TextButton';
import { TextField } from '../components/controls/TextField';
import { CheckIcon, ListPlusIcon } from '../components/icons';
import { layoutStyles, Screen } from '../components/layout/Screen';
import { RunItemForm } from '../components/runs/RunItemForm';
import { RunItemList } from '../components/runs/RunItemList';
import { useAppState, useOperations } from '../hooks/useAppContext';
import { useFeedback } from '../hooks/useFeedback';
import { useLocale } from '../hooks/useLocale';
import { useNewDayPrompt } from '../hooks/useNewDayPrompt';
import { useRetainedRecord } from '../hooks/useRetainedRecord';
import { useRunNotes } from '../hooks/useRunNotes';
import { useScrollOnKeyboard } from '../hooks/useScrollOnKeyboard';
import { countDoneItems } from '../utils/runs';

function RunContent({ navigation, run }) {
  const { scenarioId } = run;
  const { t } = useLocale();
  const { finishRun, abandonRun } = useOperations();
  const { confirmAction } = useFeedback();
  const { notes, error, changeNotes, flushNotes, allowClose } = useRunNotes(run);
  const [isEditing, setIsEditing] = useState(false);
  const listRef = useRef(null);
  const remainingCount = run.items.length - countDoneItems(run);
  useScrollOnKeyboard(listRef);
  useNewDayPrompt(run);

  async function finishAndOpenEntry() {
    await flushNotes();
    const historyKey = await finishRun(scenarioId);
    allowClose();
    navigation.replace('HistoryEntry', { historyKey, isJustFinished: true });
  }

  async function confirmAbandon() {
    const isConfirmed = await confirmAction({
      title: t('run.abandonTitle'),
      message: t('run.abandonMessage'),
      cancelLabel: t('run.keepRun'),
      confirmLabel: t('run.abandon'),
    });
    if (!isConfirmed) return;
    await abandonRun(scenarioId);
    allowClose();
    navigation.goBack();
  }

  // Finish and Abandon are hidden during editing, so that neither drops a title that is still typed.
  if (isEditing) {
    const form = <RunItemForm scenarioId={scenarioId} onClose={() => setIsEditing(false)} />;
    return (
      <Screen title={run.scenarioNameSnapshot}>
        <RunItemList ref={listRef} run={run} isEditing footer={form} />
      </Screen>
    );
  }

  const listFooter = (
    <View style={layoutStyles.sections}>
      <Button
        variant="text"
        icon={ListPlusIcon}
        label={t('run.editItems')}
        onPress={() => setIsEditing(true)}
      />
      <TextField
        multiline
        label={t('run.notes')}
        placeholder={t('run.notesPlaceholder')}
        value={notes}
        error={error}
        onChangeText={changeNotes}
      />
    </View>
  );

  return (
    <Screen
      title={run.scenarioNameSnapshot}
      trailing={
        <TextButton
          label={t('run.abandon')}
          variant="label"
          tone="textSecondary"
          onPress={confirmAbandon}
        />
      }
      footer={
        <Button
          icon={remainingCount === 0 ? CheckIcon : null}
          label={
            remainingCount === 0 ? t('run.finish') : t('run.finishLeft', { count: remainingCount })
          }
          isDisabled={remainingCount > 0}
          onPress={finishAndOpenEntry}
        />
      }
    >
      <RunItemList ref={listRef} run={run} isEditing={false} footer={listFooter} />
    </Screen>
  );
}

export function RunScreen({ navigation, route }) {
  const run = useRetainedRecord(useAppState((state) => state.activeRuns[route.params.scenarioId]));
  return run ? <RunContent key={run.id} navigation={navigation} run={run} /> : <Screen />;
}
