import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { logError } from '../utils/logError';
import { validateNotes } from '../utils/validation';
import { useOperations } from './useAppContext';
import { useDiscardGuard } from './useDiscardGuard';
import { useFeedback } from './useFeedback';
import { useLifecycleEvent } from './useLifecycleEvent';

/** Saves the notes of `run` on every change. Text that is not stored yet stays in a draft. */
export function useRunNotes(run) {
  const navigation = useNavigation();
  const { saveNotes } = useOperations();
  const { showError } = useFeedback();
  const [draft, setDraft] = useState(null);
  const [hasFailedSave, setHasFailedSave] = useState(false);
  const notes = draft ?? run.notes;
  const error = validateNotes(notes);
  const allowClose = useDiscardGuard(draft !== null && (hasFailedSave || error !== null));

  async function saveText(text) {
    try {
      await saveNotes(run.scenarioId, run.id, text);
      setDraft((currentDraft) => (currentDraft === text ? null : currentDraft));
      setHasFailedSave(false);
    } catch (saveError) {
      setHasFailedSave(true);
      throw saveError;
    }
  }

  function changeNotes(text) {
    setDraft(text);
    if (validateNotes(text) === null) saveText(text).catch(showError);
  }

  /** Tries again to store a draft. Rejects if it is too long or the write fails. */
  async function flushNotes() {
    if (draft !== null) await saveText(draft);
  }

  function retryFailedSave() {
    if (hasFailedSave) flushNotes().catch(logError);
  }

  useLifecycleEvent('background', retryFailedSave);
  useEffect(() => navigation.addListener('blur', retryFailedSave));

  return { notes, error, allowClose, changeNotes, flushNotes };
}
