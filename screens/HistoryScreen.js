import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/controls/Button';
import { IconButton } from '../components/controls/IconButton';
import { TextField } from '../components/controls/TextField';
import { ActiveRunLinks } from '../components/history/ActiveRunLinks';
import { CalendarDialog } from '../components/history/CalendarDialog';
import { HistoryList } from '../components/history/HistoryList';
import { ScenarioFilter } from '../components/history/ScenarioFilter';
import {
  ArrowUpIcon,
  CalendarDaysIcon,
  CloseIcon,
  HistoryIcon,
  SearchIcon,
} from '../components/icons';
import { EmptyState } from '../components/layout/EmptyState';
import { LoadingIndicator } from '../components/layout/LoadingIndicator';
import { layoutStyles, Screen } from '../components/layout/Screen';
import { useAppState } from '../hooks/useAppContext';
import { useFeedback } from '../hooks/useFeedback';
import { useHistorySearch } from '../hooks/useHistorySearch';
import { useLocale } from '../hooks/useLocale';
import { spacing } from '../styles/tokens';
import { filterKeysByScenario, findPeriodIndex } from '../utils/historyKeys';

function SearchStatus({ isSearching, count }) {
  const { t } = useLocale();
  if (isSearching) return <LoadingIndicator label={t('history.searching')} />;
  if (count === 0) return null;
  return (
    <AppText
      aria-live="polite"
      variant="caption"
      tone="textTertiary"
      isCentered
      style={styles.status}
    >
      {t('history.resultCount', { count })}
    </AppText>
  );
}

/** The History tab, and with `route.params.scenarioId` the history that a scenario links to. */
export function HistoryScreen({ route }) {
  const isTab = route.name === 'History';
  const { t } = useLocale();
  const { showDialog } = useFeedback();
  const allKeys = useAppState((state) => state.historyKeys);
  const [selectedScenarioId, setSelectedScenarioId] = useState(route.params?.scenarioId ?? null);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState(null);
  // The day that the calendar jumped to; newer entries are hidden.
  const [topDate, setTopDate] = useState(null);

  // A scenario whose last entry was deleted has no chip, so it cannot stay selected.
  const scenarioId = useAppState((state) =>
    state.latestHistoryKeys.has(selectedScenarioId) ? selectedScenarioId : null,
  );
  const query = searchText?.trim() ?? '';
  const scenarioKeys = useMemo(
    () => (scenarioId ? filterKeysByScenario(allKeys, scenarioId) : allKeys),
    [allKeys, scenarioId],
  );
  const { matchingKeys, isSearching } = useHistorySearch(scenarioKeys, query);
  const topIndex = topDate ? findPeriodIndex(matchingKeys, topDate) : 0;
  const listedKeys = useMemo(() => matchingKeys.slice(topIndex), [matchingKeys, topIndex]);
  const hasEntries = allKeys.length > 0;

  function changeScenario(newScenarioId) {
    setSelectedScenarioId(newScenarioId);
    setTopDate(null);
  }

  function changeSearchText(text) {
    setSearchText(text);
    setTopDate(null);
  }

  async function openCalendar() {
    const localDate = await showDialog({
      component: CalendarDialog,
      historyKeys: matchingKeys,
      initialDate: topDate,
    });
    if (localDate) setTopDate(localDate);
  }

  const searchButton = hasEntries && (
    <IconButton
      icon={searchText === null ? SearchIcon : CloseIcon}
      label={searchText === null ? t('history.search') : t('history.closeSearch')}
      onPress={() => changeSearchText(searchText === null ? '' : null)}
    />
  );
  const calendarButton = hasEntries && (
    <IconButton
      icon={CalendarDaysIcon}
      label={t('calendar.open')}
      isDisabled={matchingKeys.length === 0}
      onPress={openCalendar}
    />
  );

  function renderListHeader() {
    if (topIndex > 0) {
      return (
        <Button
          variant="text"
          icon={ArrowUpIcon}
          label={t('history.showNewest')}
          onPress={() => setTopDate(null)}
        />
      );
    }
    if (query) return <SearchStatus isSearching={isSearching} count={matchingKeys.length} />;
    return <ActiveRunLinks scenarioId={scenarioId} />;
  }

  function renderEmptyState() {
    if (isSearching || topIndex > 0) return null;
    return query ? (
      <EmptyState
        icon={SearchIcon}
        title={t('history.noMatchTitle')}
        message={t('history.noMatchMessage')}
      />
    ) : (
      <EmptyState
        icon={HistoryIcon}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  }

  return (
    <Screen
      isTab={isTab}
      title={t('history.title')}
      leading={isTab ? searchButton : undefined}
      trailing={
        <>
          {!isTab && searchButton}
          {calendarButton}
        </>
      }
    >
      {hasEntries && searchText !== null && (
        <View style={[layoutStyles.column, styles.search]}>
          <TextField
            autoFocus
            isLabelHidden
            label={t('history.search')}
            placeholder={t('history.searchPlaceholder')}
            value={searchText}
            autoCorrect={false}
            returnKeyType="search"
            onChangeText={changeSearchText}
          />
        </View>
      )}
      {hasEntries && (
        <ScenarioFilter
          firstScenarioId={route.params?.scenarioId}
          scenarioId={scenarioId}
          onChange={changeScenario}
        />
      )}
      <HistoryList
        // A new selection starts at the top, on its first page.
        key={`${scenarioId}:${topDate}:${query}`}
        historyKeys={listedKeys}
        header={renderListHeader()}
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm },
  status: { padding: spacing.md },
});
