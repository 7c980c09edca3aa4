import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useGetState, useOperations, useServices } from '../../hooks/useAppContext';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { useNotificationSetup } from '../../hooks/useNotificationSetup';
import { rethrowAs } from '../../utils/AppError';
import { getErrorMessage } from '../../utils/errorMessage';
import { logError } from '../../utils/logError';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { CircleCheckIcon, DownloadIcon } from '../icons';
import { Notice } from '../layout/Notice';
import { RestorePreview } from './RestorePreview';
import { TaskCard } from './TaskCard';
import { TaskProgress } from './TaskProgress';

/** `tasks` is the screen's useCancellableTask. */
export function RestoreCard({ tasks: { task, failure, runTask, cancelTask } }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { backupFiles } = useServices();
  const { inspectBackup, restoreBackup } = useOperations();
  const getState = useGetState();
  const { showError } = useFeedback();
  const { requestPermissions } = useNotificationSetup();
  const [file, setFile] = useState(null);
  const [plan, setPlan] = useState(null);
  // 'complete' or 'incomplete', after a restore has ended.
  const [outcome, setOutcome] = useState(null);
  const isRunning = task !== null && task.name !== 'backup';

  useEffect(() => () => void file?.close().catch(logError), [file]);

  function closeFile() {
    setFile(null);
    setPlan(null);
  }

  async function chooseFile() {
    const pickedFile = await backupFiles.pickFile().catch(rethrowAs('backupUnreadable'));
    if (!pickedFile) return;
    setOutcome(null);
    setFile(pickedFile);
    const newPlan = await runTask('inspect', (options) => inspectBackup(pickedFile, options));
    if (newPlan) setPlan(newPlan);
    else closeFile();
  }

  async function restoreFile() {
    const isFirstReminder = getState().reminders.length === 0;
    const newOutcome = await runTask('restore', async (options) => {
      await restoreBackup(plan, options);
      return 'complete';
    });
    setOutcome(newOutcome ?? 'incomplete');
    closeFile();
    if (newOutcome && plan.counts.reminders.addedCount > 0) {
      requestPermissions({ isFirstReminder }).catch(showError);
    }
  }

  function renderControls() {
    if (isRunning) {
      const label = task.name === 'inspect' ? t('restore.inspecting') : t('restore.restoring');
      return <TaskProgress label={label} progress={task.progress} onCancel={cancelTask} />;
    }
    if (!plan) {
      return (
        <Button
          variant="secondary"
          icon={DownloadIcon}
          label={t('restore.choose')}
          isDisabled={task !== null}
          onPress={chooseFile}
        />
      );
    }
    const cancelButton = { label: t('common.cancel'), variant: 'secondary', onPress: closeFile };
    const hasAdditions = Object.values(plan.counts).some(({ addedCount }) => addedCount > 0);
    return (
      <>
        <RestorePreview plan={plan} />
        {!hasAdditions && <Notice message={t('restore.nothingNew')} />}
        <ButtonRow
          buttons={[
            cancelButton,
            { label: t('restore.confirm'), isDisabled: !hasAdditions, onPress: restoreFile },
          ]}
        />
      </>
    );
  }

  return (
    <TaskCard heading={t('restore.heading')} description={t('restore.description')}>
      {failure && failure.name !== 'backup' && (
        <Notice kind="error" message={getErrorMessage(failure.error, t)} />
      )}
      {outcome === 'complete' && (
        <>
          <Notice icon={CircleCheckIcon} title={t('restore.complete')} />
          <Button
            label={t('restore.showScenarios')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Scenarios' })}
          />
        </>
      )}
      {outcome === 'incomplete' && !failure && <Notice message={t('restore.stopped')} />}
      {renderControls()}
    </TaskCard>
  );
}
