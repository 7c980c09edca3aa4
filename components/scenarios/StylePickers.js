import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { ICON_NAMES } from '../../constants/icons';
import { PALETTE } from '../../constants/palette';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useLocale } from '../../hooks/useLocale';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { OptionChip } from '../controls/Chip';
import { Touchable } from '../controls/Touchable';
import { CheckIcon } from '../icons';
import { Section } from '../layout/Section';
import { RECORD_ICONS } from '../recordIcons';

const CELL_SIZE = sizes.touchTarget;
const MIN_GAP = spacing.xs;

/** Returns the gap that fills a row with the largest of `columnCounts` that fits. */
function useColumnGap(columnCounts) {
  const width = useContentWidth();
  const getGap = (columnCount) => Math.floor((width - columnCount * CELL_SIZE) / (columnCount - 1));
  return columnCounts.map(getGap).find((gap) => gap >= MIN_GAP) ?? MIN_GAP;
}

/** With `inheritLabel`, the value null is an option: an action then follows its scenario. */
function OptionGrid({ title, columnCounts, inheritLabel, value, onChange, children }) {
  const styles = useStyles();
  const columnGap = useColumnGap(columnCounts);
  return (
    <Section title={title}>
      {inheritLabel && (
        <View style={styles.inheritOption}>
          <OptionChip
            text={inheritLabel}
            isSelected={value === null}
            onPress={() => onChange(null)}
          />
        </View>
      )}
      <View role="radiogroup" aria-label={title} style={[styles.grid, { columnGap }]}>
        {children}
      </View>
    </Section>
  );
}

const ColorPicker = memo(function ColorPicker(props) {
  const styles = useStyles();
  const { colors, getAccent } = useTheme();
  const { t } = useLocale();
  const radius = CELL_SIZE / 2;
  return (
    <OptionGrid title={t('editor.color')} columnCounts={[12, 6]} {...props}>
      {Object.entries(PALETTE).map(([colorName, { light: color }]) => (
        <Touchable
          key={colorName}
          role="radio"
          label={t(`colors.${colorName}`)}
          aria-checked={color === props.value}
          style={[styles.cell, styles.swatch]}
          onPress={() => props.onChange(color)}
        >
          <Svg width={CELL_SIZE} height={CELL_SIZE}>
            <Circle cx={radius} cy={radius} r={radius} fill={getAccent(color)} />
          </Svg>
          {color === props.value && (
            <View style={[styles.cell, StyleSheet.absoluteFill]}>
              <CheckIcon size={22} strokeWidth={3} color={colors.onPrimary} />
            </View>
          )}
        </Touchable>
      ))}
    </OptionGrid>
  );
});

const IconPicker = memo(function IconPicker(props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocale();
  return (
    <OptionGrid title={t('editor.icon')} columnCounts={[12, 7, 6]} {...props}>
      {ICON_NAMES.map((iconName) => {
        const Icon = RECORD_ICONS[iconName];
        const isSelected = iconName === props.value;
        return (
          <Touchable
            key={iconName}
            role="radio"
            label={t(`icons.${iconName}`)}
            aria-checked={isSelected}
            style={[styles.cell, styles.iconCell, isSelected && styles.selectedIconCell]}
            onPress={() => props.onChange(iconName)}
          >
            <Icon size={22} color={isSelected ? colors.onPrimary : colors.textSecondary} />
          </Touchable>
        );
      })}
    </OptionGrid>
  );
});

/**
 * The colour and icon fields of an editor's `draft`. `updateDraft` must be stable, so that a
 * keystroke in another field does not render the 54 options again.
 */
export function StylePickers({ draft, updateDraft, canInherit }) {
  const { t } = useLocale();
  const changeColor = useCallback((color) => updateDraft({ color }), [updateDraft]);
  const changeIcon = useCallback((icon) => updateDraft({ icon }), [updateDraft]);
  return (
    <>
      <ColorPicker
        inheritLabel={canInherit && t('actionEditor.scenarioColor')}
        value={draft.color}
        onChange={changeColor}
      />
      <IconPicker
        inheritLabel={canInherit && t('actionEditor.scenarioIcon')}
        value={draft.icon}
        onChange={changeIcon}
      />
    </>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
    inheritOption: { alignItems: 'flex-start' },
    cell: { width: CELL_SIZE, height: CELL_SIZE, alignItems: 'center', justifyContent: 'center' },
    swatch: { borderRadius: radii.pill },
    iconCell: { borderRadius: radii.control, backgroundColor: colors.mutedSurface },
    selectedIconCell: { backgroundColor: colors.primary },
  }),
);
