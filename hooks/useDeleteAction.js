import { useOperations } from './useAppContext';
import { useFeedback } from './useFeedback';
import { useLocale } from './useLocale';

/** Returns a function that deletes an action and offers Undo. */
export function useDeleteAction() {
  const { deleteAction, restoreAction } = useOperations();
  const { showToast } = useFeedback();
  const { t } = useLocale();

  return async function deleteWithUndo({ id }) {
    const action = await deleteAction(id);
    showToast(t('scenarioDetail.actionDeleted', { title: action.title }), {
      label: t('common.undo'),
      onPress: () => restoreAction(action),
    });
  };
}
