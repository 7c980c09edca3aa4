import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../styles/tokens';
import { groupBy } from '../../utils/collections';
import { addMonths, toMonth } from '../../utils/dates';
import { findPeriodIndex, getKeyDate, listKeysInPeriod } from '../../utils/historyKeys';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { OptionChip } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import { DialogFrame } from '../feedback/DialogFrame';
import { ChevronLeftIcon, ChevronRightIcon } from '../icons';
import { ChipBar } from './ChipBar';
import { MonthGrid } from './MonthGrid';

/** Returns the latest month with entries of each year that has any, newest first. */
function listLatestMonths(historyKeys) {
  const months = [];
  for (let index = 0; index < historyKeys.length;) {
    const month = toMonth(getKeyDate(historyKeys[index]));
    months.push(month);
    index = findPeriodIndex(historyKeys, String(getYear(month) - 1));
  }
  return months;
}

function getYear(month) {
  return Number(month.slice(0, 4));
}

/** Marks the days of `historyKeys`, which is not empty. Calls `onClose` with the chosen date. */
export function CalendarDialog({ historyKeys, initialDate, onClose }) {
  const { t, formatter } = useLocale();
  const lastMonth = toMonth(getKeyDate(historyKeys[0]));
  const firstMonth = toMonth(getKeyDate(historyKeys.at(-1)));
  const [month, setMonth] = useState(initialDate ? toMonth(initialDate) : lastMonth);
  const latestMonths = listLatestMonths(historyKeys);

  return (
    <DialogFrame
      layoutStyle={styles.layout}
      cardStyle={styles.card}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={() => onClose()} />}
      onClose={onClose}
    >
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeftIcon}
          label={t('calendar.previousMonth')}
          isDisabled={month <= firstMonth}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText
          role="heading"
          aria-live="polite"
          variant="cardTitle"
          isCentered
          style={styles.title}
        >
          {formatter.formatMonth(month)}
        </AppText>
        <IconButton
          icon={ChevronRightIcon}
          label={t('calendar.nextMonth')}
          isDisabled={month >= lastMonth}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      {latestMonths.length > 1 && (
        <ChipBar label={t('calendar.year')}>
          {latestMonths.map((latestMonth) => (
            <OptionChip
              key={latestMonth}
              text={String(getYear(latestMonth))}
              isSelected={getYear(latestMonth) === getYear(month)}
              onPress={() => setMonth(latestMonth)}
            />
          ))}
        </ChipBar>
      )}
      <MonthGrid
        month={month}
        keysByDate={groupBy(listKeysInPeriod(historyKeys, month), getKeyDate)}
        onSelect={onClose}
      />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets must fit a screen that is 320 wide.
  layout: { paddingHorizontal: spacing.xs },
  card: { maxWidth: 348 },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  title: { flex: 1 },
});
