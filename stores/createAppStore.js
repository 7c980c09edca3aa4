import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { writeValue } from '../storage/jsonValues';
import { getActiveRunKey } from '../storage/keys';
import { createActionOperations } from './actionOperations';
import { createBackupOperations } from './backupOperations';
import { createCleanup } from './cleanup';
import { createHistoryOperations } from './historyOperations';
import { createInitialState } from './initialState';
import { createLifecycleOperations } from './lifecycleOperations';
import { createNotificationOperations } from './notificationOperations';
import { createReminderOperations } from './reminderOperations';
import { createRestoreOperations } from './restoreOperations';
import { createRetentionOperations } from './retentionOperations';
import { createRunOperations } from './runOperations';
import { createScenarioOperations } from './scenarioOperations';
import { createSettingsOperations } from './settingsOperations';

/**
 * Returns `{ store, operations }`. Operations are the only writers. Each one runs whole in a queue,
 * has one committing write, and changes the in-memory state only after that write succeeds.
 */
export function createAppStore(services) {
  const store = createStore(() => createInitialState(services.locale.getDeviceLocale()));
  const { getState, setState } = store;

  /** Stores `value` under `key`, then in the state field of the same name. */
  async function commitValue(key, value) {
    await writeValue(services.storage, key, value);
    setState({ [key]: value });
  }

  async function commitActiveRun(run) {
    await writeValue(services.storage, getActiveRunKey(run.scenarioId), run);
    setState((state) => ({ activeRuns: { ...state.activeRuns, [run.scenarioId]: run } }));
  }

  const enqueueOperation = pLimit(1);
  const core = { services, getState, setState, commitValue, commitActiveRun, enqueueOperation };
  const notifications = createNotificationOperations(core);
  const context = { ...core, cleanup: createCleanup(core), notifications };

  return {
    store,
    operations: {
      ...notifications,
      ...createLifecycleOperations(context),
      ...createSettingsOperations(context),
      ...createScenarioOperations(context),
      ...createActionOperations(context),
      ...createRunOperations(context),
      ...createHistoryOperations(context),
      ...createReminderOperations(context),
      ...createRetentionOperations(context),
      ...createBackupOperations(context),
      ...createRestoreOperations(context),
    },
  };
}
