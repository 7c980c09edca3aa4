import { useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { useHistoryEntries } from '../../hooks/useHistoryEntries';
import { useLocale } from '../../hooks/useLocale';
import { createStyleHook } from '../../hooks/useTheme';
import { spacing } from '../../styles/tokens';
import { groupBy } from '../../utils/collections';
import { getKeyDate } from '../../utils/historyKeys';
import { AppText } from '../AppText';
import { LoadingIndicator } from '../layout/LoadingIndicator';
import { Notice } from '../layout/Notice';
import { layoutStyles, SCROLL_PROPS } from '../layout/Screen';
import { HistoryRow } from './HistoryRow';

const PAGE_SIZE = 30;

/** The entries of `historyKeys` by day, read one page at a time. `emptyState` shows without keys. */
export function HistoryList({ historyKeys, header, emptyState }) {
  const styles = useStyles();
  const { t, formatter } = useLocale();
  const [keyCount, setKeyCount] = useState(PAGE_SIZE);
  const requestedKeys = useMemo(() => historyKeys.slice(0, keyCount), [historyKeys, keyCount]);
  const entries = useHistoryEntries(requestedKeys);
  const loadedKeys = requestedKeys.filter((key) => entries.has(key));
  const isLoading = loadedKeys.length < requestedKeys.length;
  const sections = [...groupBy(loadedKeys, getKeyDate)].map(([key, data]) => ({ key, data }));

  function loadNextPage() {
    if (!isLoading && keyCount < historyKeys.length) setKeyCount(keyCount + PAGE_SIZE);
  }

  function renderDayHeading({ section }) {
    return (
      <AppText role="heading" variant="label" tone="textSecondary" style={styles.dayHeading}>
        {formatter.formatDayHeading(section.key)}
      </AppText>
    );
  }

  function renderEntry({ item: historyKey }) {
    const run = entries.get(historyKey);
    return (
      <View style={styles.cell}>
        {run ? (
          <HistoryRow historyKey={historyKey} run={run} />
        ) : (
          <Notice kind="warning" message={t('errors.unreadableEntry')} />
        )}
      </View>
    );
  }

  return (
    <SectionList
      {...SCROLL_PROPS}
      testID="historyList"
      contentContainerStyle={[layoutStyles.column, styles.content]}
      keyboardDismissMode="on-drag"
      // The day stays visible, so that an old entry cannot pass for today's.
      stickySectionHeadersEnabled
      sections={sections}
      keyExtractor={(historyKey) => historyKey}
      renderItem={renderEntry}
      renderSectionHeader={renderDayHeading}
      ListHeaderComponent={header}
      ListEmptyComponent={isLoading ? null : emptyState}
      ListFooterComponent={isLoading ? <LoadingIndicator label={t('common.loading')} /> : null}
      onEndReached={loadNextPage}
    />
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    content: { paddingBottom: spacing.xxl },
    dayHeading: {
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
      backgroundColor: colors.background,
    },
    cell: { paddingBottom: spacing.sm },
  }),
);
