import { useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { useServices } from '../../hooks/useAppContext';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { radii, shadows, spacing } from '../../styles/tokens';
import { getRecordId, insertAt, removeById, sortByIds } from '../../utils/collections';
import { AnimatedRow } from './AnimatedRow';
import { layoutStyles, SCROLL_PROPS } from './Screen';

// Leaves horizontal movement to a swipeable row.
const ACTIVATION_DISTANCE = 20;
const LONG_PRESS_MS = 300;
const DRAG_SCALE = 1.02;

/**
 * A list of `records` that long-press and drag reorders; the only user of draggable-flatlist.
 * `renderRow(record, rowProps)` must spread `rowProps` on the row's Touchable. They include the
 * accessibility actions Move up, Move down and, if `onDelete` is given, Delete.
 */
export function ReorderableList({ records, renderRow, onReorder, onDelete, header, footer }) {
  const { haptics } = useServices();
  const { showError } = useFeedback();
  const { t } = useLocale();
  // The list needs the dropped order at once; the store has it only after the write.
  const [draftIds, setDraftIds] = useState(null);
  const data = useMemo(
    () => (draftIds ? sortByIds(records, draftIds) : records),
    [records, draftIds],
  );

  async function moveRecord(fromIndex, toIndex) {
    if (fromIndex === toIndex) return;
    const record = data[fromIndex];
    const orderedIds = insertAt(removeById(data, record.id), toIndex, record).map(getRecordId);
    setDraftIds(orderedIds);
    haptics.playTap();
    try {
      await onReorder(orderedIds);
      const position = { position: toIndex + 1, total: data.length };
      AccessibilityInfo.announceForAccessibility(t('reorder.moved', position));
    } catch (error) {
      showError(error);
    }
    setDraftIds((currentIds) => (currentIds === orderedIds ? null : currentIds));
  }

  function renderItem({ item, drag, isActive }) {
    const index = data.indexOf(item);
    const handlers = {
      moveUp: () => moveRecord(index, index - 1),
      moveDown: () => moveRecord(index, index + 1),
      delete: () => onDelete(item).catch(showError),
    };
    const rowProps = {
      delayLongPress: LONG_PRESS_MS,
      onLongPress: drag,
      accessibilityActions: [
        index > 0 && { name: 'moveUp', label: t('reorder.moveUp') },
        index < data.length - 1 && { name: 'moveDown', label: t('reorder.moveDown') },
        onDelete && { name: 'delete', label: t('common.delete') },
      ].filter(Boolean),
      onAccessibilityAction: ({ nativeEvent }) => handlers[nativeEvent.actionName]?.(),
    };
    return (
      <ScaleDecorator activeScale={DRAG_SCALE}>
        <AnimatedRow style={styles.cell}>
          <View style={[styles.row, isActive && styles.lifted]}>{renderRow(item, rowProps)}</View>
        </AnimatedRow>
      </ScaleDecorator>
    );
  }

  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <DraggableFlatList
        {...SCROLL_PROPS}
        data={data}
        keyExtractor={getRecordId}
        renderItem={renderItem}
        activationDistance={ACTIVATION_DISTANCE}
        containerStyle={layoutStyles.fill}
        style={layoutStyles.fill}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.cell}
        ListFooterComponent={footer}
        onDragEnd={({ from, to }) => moveRecord(from, to)}
      />
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.sm },
  row: { borderRadius: radii.card },
  lifted: { boxShadow: shadows.lifted },
});
