import { useCallback, useRef, useState } from 'react';

import { useDiscardGuard } from './useDiscardGuard';

/**
 * Holds an editor's unsaved fields. `validateDraft(draft)` returns an AppError or null; the error
 * is shown only after a failed save, and from then on it follows the draft.
 * A failed save scrolls the view of `scrollRef` to its top, where the invalid field is.
 */
export function useEditorDraft(createInitialDraft, validateDraft) {
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [hasFailedSave, setHasFailedSave] = useState(false);
  const scrollRef = useRef(null);
  const allowClose = useDiscardGuard(JSON.stringify(draft) !== JSON.stringify(initialDraft));
  const updateDraft = useCallback(
    (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    [],
  );

  return {
    draft,
    error: hasFailedSave ? validateDraft(draft) : null,
    scrollRef,
    allowClose,
    updateDraft,
    resetDraft: () => setDraft(initialDraft),
    checkDraft() {
      const isValid = validateDraft(draft) === null;
      setHasFailedSave(!isValid);
      if (!isValid) scrollRef.current?.scrollTo({ y: 0 });
      return isValid;
    },
  };
}
