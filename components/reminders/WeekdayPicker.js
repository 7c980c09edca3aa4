import { StyleSheet, View } from 'react-native';

import { WEEKDAY_PRESETS } from '../../constants/time';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useLocale } from '../../hooks/useLocale';
import { createStyleHook } from '../../hooks/useTheme';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../styles/tokens';
import { toggleMembership } from '../../utils/collections';
import { listWeekdays } from '../../utils/dates';
import { capitalizeText, findWeekdayPreset } from '../../utils/formatter';
import { AppText } from '../AppText';
import { OptionChip } from '../controls/Chip';
import { Touchable } from '../controls/Touchable';
import { Card } from '../layout/Card';

// Seven touch targets, the card's padding and its border.
const MIN_SINGLE_ROW_WIDTH = 7 * sizes.touchTarget + 2 * spacing.sm + 2;

export function WeekdayPicker({ weekdays, onChange }) {
  const styles = useStyles();
  const { t, formatter, firstWeekday } = useLocale();
  const selectedPreset = findWeekdayPreset(weekdays);
  const cellWidth = useContentWidth() >= MIN_SINGLE_ROW_WIDTH ? '14.28%' : '25%';

  return (
    <Card style={styles.card}>
      <View style={styles.presets}>
        {Object.entries(WEEKDAY_PRESETS).map(([presetName, presetWeekdays]) => (
          <OptionChip
            key={presetName}
            text={t(`weekdayPresets.${presetName}`)}
            isSelected={presetName === selectedPreset}
            onPress={() => onChange(presetWeekdays)}
          />
        ))}
      </View>
      <View style={styles.weekdays}>
        {listWeekdays(firstWeekday).map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={capitalizeText(formatter.formatWeekday(weekday))}
              aria-checked={isSelected}
              style={[styles.cell, { width: cellWidth }]}
              onPress={() => onChange(toggleMembership(weekdays, weekday).sort())}
            >
              <View style={[styles.circle, isSelected && styles.selectedCircle]}>
                <AppText
                  variant="label"
                  tone={isSelected ? 'onPrimary' : 'textSecondary'}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {formatter.formatWeekdayInitial(weekday)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    card: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
    presets: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: 6,
      paddingHorizontal: spacing.xs,
    },
    weekdays: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: { height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    circle: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radii.pill,
    },
    selectedCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
