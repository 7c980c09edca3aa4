import { useState } from 'react';

import { useOperations } from '../../hooks/useAppContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGuardedHandler } from '../../hooks/useGuardedHandler';
import { useLocale } from '../../hooks/useLocale';
import { validateActionTitle } from '../../utils/validation';
import { AppText } from '../AppText';
import { ButtonRow } from '../controls/ButtonRow';
import { TextField } from '../controls/TextField';
import { PlusIcon } from '../icons';
import { Card } from '../layout/Card';

/** Adds one-off items to the run of `scenarioId`. Closing it adds a title that is still typed. */
export function RunItemForm({ scenarioId, onClose }) {
  const { t } = useLocale();
  const { addRunItem } = useOperations();
  const [title, setTitle] = useState('');
  const [error, setError] = useState(null);
  useDiscardGuard(title.trim() !== '');

  /** Resolves to false if the title is invalid. */
  async function addItem() {
    const titleError = validateActionTitle(title);
    setError(titleError);
    if (titleError) return false;
    await addRunItem(scenarioId, title);
    setTitle('');
    return true;
  }

  const handleAdd = useGuardedHandler(addItem);

  async function handleClose() {
    if (title.trim() === '' || (await addItem())) onClose();
  }

  return (
    <Card hasPadding>
      <AppText variant="caption" tone="textTertiary">
        {t('run.editHint')}
      </AppText>
      <TextField
        label={t('run.newItem')}
        value={title}
        error={error}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setTitle}
        onSubmitEditing={handleAdd}
      />
      <ButtonRow
        buttons={[
          { label: t('run.addItem'), icon: PlusIcon, variant: 'secondary', onPress: handleAdd },
          { label: t('common.done'), onPress: handleClose },
        ]}
      />
    </Card>
  );
}
