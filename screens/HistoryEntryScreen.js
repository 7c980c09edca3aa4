import { useMemo } from 'react';
import { FlatList } from 'react-native';

import { IconButton } from '../components/controls/IconButton';
import { EntryItem } from '../components/history/EntryItem';
import { EntrySummary } from '../components/history/EntrySummary';
import { TrashIcon } from '../components/icons';
import { Notice } from '../components/layout/Notice';
import { Screen, SCROLL_PROPS, ScrollContent } from '../components/layout/Screen';
import { useAppState, useOperations } from '../hooks/useAppContext';
import { useFeedback } from '../hooks/useFeedback';
import { useHistoryEntries } from '../hooks/useHistoryEntries';
import { useLocale } from '../hooks/useLocale';
import { useRetainedRecord } from '../hooks/useRetainedRecord';
import { getRecordId } from '../utils/collections';
import { hasHistoryKey } from '../utils/historyKeys';

export function HistoryEntryScreen({ navigation, route }) {
  const { historyKey } = route.params;
  const { t } = useLocale();
  const { deleteHistoryEntry } = useOperations();
  const { confirmAction } = useFeedback();
  useRetainedRecord(useAppState((state) => hasHistoryKey(state.historyKeys, historyKey)));
  const run = useHistoryEntries(useMemo(() => [historyKey], [historyKey])).get(historyKey);

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: t('entry.deleteTitle'),
      message: t('entry.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await deleteHistoryEntry(historyKey);
    navigation.goBack();
  }

  return (
    <Screen
      trailing={
        run && <IconButton icon={TrashIcon} label={t('entry.delete')} onPress={confirmDelete} />
      }
    >
      {run && (
        <FlatList
          {...SCROLL_PROPS}
          data={run.items}
          keyExtractor={getRecordId}
          renderItem={({ item }) => <EntryItem run={run} item={item} />}
          ListHeaderComponent={<EntrySummary run={run} />}
        />
      )}
      {run === null && (
        <ScrollContent>
          <Notice kind="warning" message={t('errors.unreadableEntry')} />
        </ScrollContent>
      )}
    </Screen>
  );
}
