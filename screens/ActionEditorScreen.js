import { useRef } from 'react';

import { Button } from '../components/controls/Button';
import { IconButton } from '../components/controls/IconButton';
import { TextField } from '../components/controls/TextField';
import { Toggle } from '../components/controls/Toggle';
import { CameraIcon, TrashIcon } from '../components/icons';
import { Card } from '../components/layout/Card';
import { ListRow } from '../components/layout/ListRow';
import { Screen, ScrollContent } from '../components/layout/Screen';
import { Section } from '../components/layout/Section';
import { StylePickers } from '../components/scenarios/StylePickers';
import { useGetState, useOperations } from '../hooks/useAppContext';
import { useDeleteAction } from '../hooks/useDeleteAction';
import { useEditorDraft } from '../hooks/useEditorDraft';
import { useFeedback } from '../hooks/useFeedback';
import { useGuardedHandler } from '../hooks/useGuardedHandler';
import { useLocale } from '../hooks/useLocale';
import { findById } from '../utils/collections';
import { validateActionTitle } from '../utils/validation';

const NEW_ACTION = { title: '', color: null, icon: null, requiresPhoto: false };

export function ActionEditorScreen({ navigation, route }) {
  const { scenarioId, actionId } = route.params;
  const { t } = useLocale();
  const { addActions, updateAction } = useOperations();
  const deleteAction = useDeleteAction();
  const getState = useGetState();
  const { showToast } = useFeedback();
  const titleInputRef = useRef(null);
  const { draft, error, scrollRef, updateDraft, resetDraft, checkDraft, allowClose } =
    useEditorDraft(
      () => findById(getState().actions, actionId) ?? NEW_ACTION,
      ({ title }) => validateActionTitle(title),
    );

  function closeEditor() {
    allowClose();
    navigation.goBack();
  }

  // One guard for both buttons and the return key, so that no combination saves twice.
  const saveAction = useGuardedHandler(async ({ shouldAddAnother }) => {
    if (!checkDraft()) return;
    await (actionId ? updateAction(actionId, draft) : addActions(scenarioId, [draft]));
    if (!shouldAddAnother) {
      closeEditor();
      return;
    }
    showToast(t('actionEditor.added', { title: draft.title.trim() }));
    resetDraft();
    titleInputRef.current.focus();
  });

  async function deleteAndClose() {
    await deleteAction(draft);
    closeEditor();
  }

  return (
    <Screen
      title={actionId ? t('actionEditor.editTitle') : t('actionEditor.newTitle')}
      trailing={
        actionId && (
          <IconButton icon={TrashIcon} label={t('actionEditor.delete')} onPress={deleteAndClose} />
        )
      }
      footer={
        <Button label={t('common.save')} onPress={() => saveAction({ shouldAddAnother: false })} />
      }
    >
      <ScrollContent ref={scrollRef}>
        <Section>
          <TextField
            ref={titleInputRef}
            label={t('actionEditor.title')}
            placeholder={t('actionEditor.titlePlaceholder')}
            value={draft.title}
            error={error}
            autoFocus={!actionId}
            returnKeyType={actionId ? 'done' : 'next'}
            submitBehavior="submit"
            onChangeText={(title) => updateDraft({ title })}
            onSubmitEditing={() => saveAction({ shouldAddAnother: !actionId })}
          />
          <Card>
            <ListRow
              icon={CameraIcon}
              title={t('actionEditor.requiresPhoto')}
              subtitle={t('actionEditor.requiresPhotoHint')}
              trailing={
                <Toggle
                  label={t('actionEditor.requiresPhoto')}
                  isOn={draft.requiresPhoto}
                  onChange={(requiresPhoto) => updateDraft({ requiresPhoto })}
                />
              }
            />
          </Card>
          {!actionId && (
            <Button
              variant="secondary"
              label={t('actionEditor.saveAndAdd')}
              onPress={() => saveAction({ shouldAddAnother: true })}
            />
          )}
        </Section>
        <StylePickers canInherit draft={draft} updateDraft={updateDraft} />
      </ScrollContent>
    </Screen>
  );
}
