import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { createStyleHook } from '../../hooks/useTheme';
import { MAX_BAR_FONT_SCALE, radii, sizes } from '../../styles/tokens';
import { listMonthCells, listWeekdays } from '../../utils/dates';
import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';

// The weekday row and six weeks, so that the buttons stay in position from month to month.
const ROW_COUNT = 7;

function CellText(textProps) {
  return <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} {...textProps} />;
}

/** `keysByDate` maps a local date to its history keys. Only those days can be pressed. */
export function MonthGrid({ month, keysByDate, onSelect }) {
  const styles = useStyles();
  const { t, formatter, firstWeekday, today } = useLocale();

  function renderCell(localDate, index) {
    if (localDate === null) return <View key={index} style={styles.cell} />;
    const day = Number(localDate.slice(-2));
    const count = keysByDate.get(localDate)?.length;
    if (!count) {
      return (
        <View key={index} aria-hidden style={styles.cell}>
          <View style={[styles.circle, localDate === today && styles.today]}>
            <CellText variant="caption" tone="textTertiary">
              {day}
            </CellText>
          </View>
        </View>
      );
    }
    return (
      <Touchable
        key={index}
        label={t('calendar.day', { day: formatter.formatLongDate(localDate), count })}
        style={styles.cell}
        onPress={() => onSelect(localDate)}
      >
        <View style={[styles.circle, styles.marked]}>
          <CellText variant="label" tone="onPrimary">
            {day}
          </CellText>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      {listWeekdays(firstWeekday).map((weekday) => (
        <View key={`weekday${weekday}`} aria-hidden style={styles.cell}>
          <CellText variant="label" tone="textSecondary">
            {formatter.formatWeekdayInitial(weekday)}
          </CellText>
        </View>
      ))}
      {listMonthCells(month, firstWeekday).map(renderCell)}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    grid: {
      width: 7 * sizes.touchTarget,
      height: ROW_COUNT * sizes.touchTarget,
      alignSelf: 'center',
      alignContent: 'flex-start',
      flexDirection: 'row',
      flexWrap: 'wrap',
    },
    cell: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    circle: {
      width: 36,
      height: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    today: { borderWidth: 1, borderColor: colors.controlBorder },
    marked: { backgroundColor: colors.primary },
  }),
);
