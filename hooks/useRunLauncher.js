import { useNavigation } from '@react-navigation/native';

import { areAllItemsDone, getRunProgress, getStartDate } from '../utils/runs';
import { useGetState, useOperations } from './useAppContext';
import { useFeedback } from './useFeedback';
import { useLocale } from './useLocale';

/** Every way into a run. A run from an earlier day is always named before it is shown. */
export function useRunLauncher() {
  const navigation = useNavigation();
  const operations = useOperations();
  const getState = useGetState();
  const { showDialog, showToast, confirmAction } = useFeedback();
  const { t, formatter } = useLocale();

  function isFromEarlierDay(run) {
    return getStartDate(run) !== getState().today;
  }

  /** Resolves to 'resume', 'discard', 'save', or undefined if the dialog is dismissed. */
  function askAboutExistingRun(run) {
    const resumeButton = { value: 'resume', label: t('runPrompt.resume'), variant: 'primary' };
    const discardButton = { value: 'discard', label: t('runPrompt.discard'), variant: 'danger' };
    const isEarlierRun = isFromEarlierDay(run);
    const title = isEarlierRun
      ? t('runPrompt.earlierTitle', { day: formatter.formatLongDate(getStartDate(run)) })
      : t('runPrompt.todayTitle');
    const canOfferSave = isEarlierRun && areAllItemsDone(run);
    if (!canOfferSave) {
      const message = t('runPrompt.message', getRunProgress(run));
      return showDialog({ title, message, buttons: [discardButton, resumeButton] });
    }
    return showDialog({
      title,
      message: t('runPrompt.allDoneMessage'),
      buttons: [
        { value: 'save', label: t('runPrompt.saveAndStart'), variant: 'primary' },
        { ...resumeButton, variant: 'secondary' },
        discardButton,
      ],
    });
  }

  async function askAboutUnreadableRun() {
    const isConfirmed = await confirmAction({
      title: t('runPrompt.unreadableTitle'),
      message: t('runPrompt.unreadableMessage'),
      confirmLabel: t('runPrompt.startNew'),
    });
    return isConfirmed ? 'discard' : undefined;
  }

  function chooseHowToStart(scenarioId) {
    const { activeRuns, unreadableRunScenarioIds } = getState();
    if (activeRuns[scenarioId]) return askAboutExistingRun(activeRuns[scenarioId]);
    return unreadableRunScenarioIds.includes(scenarioId) ? askAboutUnreadableRun() : 'start';
  }

  /** Starts a run, after asking about an existing one. Resolves to false if the user cancels. */
  async function prepareRun(scenarioId, actionIds) {
    const choice = await chooseHowToStart(scenarioId);
    if (choice === undefined) return false;
    if (choice === 'save') {
      await operations.finishRun(scenarioId);
      showToast(t('runPrompt.saved'));
    }
    if (choice !== 'resume') {
      await operations.startRun(scenarioId, {
        actionIds,
        shouldDiscardExisting: choice === 'discard',
      });
    }
    return true;
  }

  async function startRun(scenarioId) {
    if (await prepareRun(scenarioId)) navigation.navigate('Run', { scenarioId });
  }

  async function resumeRun(scenarioId) {
    if (isFromEarlierDay(getState().activeRuns[scenarioId])) await startRun(scenarioId);
    else navigation.navigate('Run', { scenarioId });
  }

  return { prepareRun, resumeRun, startRun };
}
