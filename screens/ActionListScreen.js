import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/controls/Button';
import { TextField } from '../components/controls/TextField';
import { layoutStyles, Screen } from '../components/layout/Screen';
import { Section } from '../components/layout/Section';
import { SelectionList } from '../components/scenarios/SelectionList';
import { MAX_PASTE_LENGTH } from '../constants/limits';
import { useAppState, useOperations } from '../hooks/useAppContext';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useLocale } from '../hooks/useLocale';
import { parseActionTitles } from '../utils/actionListParser';
import { previewActionList } from '../utils/actionListPreview';
import { AppError } from '../utils/AppError';
import { toggleMembership } from '../utils/collections';
import { getErrorMessage } from '../utils/errorMessage';
import { getActionCapacity } from '../utils/validation';

export function ActionListScreen({ navigation, route }) {
  const { scenarioId } = route.params;
  const { t } = useLocale();
  const { addActions } = useOperations();
  const actions = useAppState((state) => state.actions);
  // Read once, so that the preview does not change while the screen closes after adding.
  const [capacity] = useState(() => getActionCapacity(actions, scenarioId));
  const [text, setText] = useState('');
  const [pasteError, setPasteError] = useState(null);
  const [excludedIds, setExcludedIds] = useState([]);
  const allowClose = useDiscardGuard(text.trim() !== '');

  const lines = useMemo(
    () => previewActionList(parseActionTitles(text), excludedIds, capacity),
    [text, excludedIds, capacity],
  );
  const selectedLines = lines.filter((line) => line.isSelected);
  const rejectedCount = lines.filter((line) => line.error || line.isOverLimit).length;

  function changeText(newText) {
    const isTooLong = newText.length > MAX_PASTE_LENGTH;
    setPasteError(isTooLong ? new AppError('pasteTooLong') : null);
    if (!isTooLong) setText(newText);
  }

  async function addSelectedLines() {
    await addActions(
      scenarioId,
      selectedLines.map(({ title }) => ({ title })),
    );
    allowClose();
    navigation.goBack();
  }

  function toOption(line) {
    const note = line.isOverLimit
      ? t('actionList.overLimit')
      : line.error && getErrorMessage(line.error, t);
    return { ...line, note, isDisabled: Boolean(note) };
  }

  const header = (
    <View style={layoutStyles.sections}>
      <TextField
        multiline
        autoFocus
        label={t('actionList.label')}
        placeholder={t('actionList.placeholder')}
        value={text}
        error={pasteError}
        style={styles.input}
        onChangeText={changeText}
      />
      <Section title={t('actionList.preview')}>
        <AppText variant="caption" tone="textTertiary">
          {lines.length === 0 ? t('actionList.emptyHint') : t('actionList.previewHint')}
        </AppText>
      </Section>
    </View>
  );

  return (
    <Screen
      title={t('actionList.title')}
      footer={
        <>
          {rejectedCount > 0 && (
            <AppText role="alert" variant="label" tone="danger" isCentered>
              {t('actionList.rejected', { count: rejectedCount })}
            </AppText>
          )}
          <Button
            label={t('actionList.add', { count: selectedLines.length })}
            isDisabled={selectedLines.length === 0}
            onPress={addSelectedLines}
          />
        </>
      }
    >
      <SelectionList
        header={header}
        options={lines.map(toOption)}
        onToggle={(id) => setExcludedIds(toggleMembership(excludedIds, id))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 140 },
});
