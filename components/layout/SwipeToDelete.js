import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { TrashIcon } from '../icons';

const DELETE_DISTANCE = 88;

/**
 * Calls `onDelete` after a swipe to the left. The row slides back if that rejects.
 * `renderRow(touchableProps)` must spread the props, so that a swipe is not also a press.
 */
export function SwipeToDelete({ onDelete, renderRow }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocale();
  const { showError } = useFeedback();
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function handleOpen() {
    onDelete().catch((error) => {
      showError(error);
      swipeableRef.current?.close();
    });
  }

  function renderDeleteLabel() {
    return (
      <View aria-hidden style={styles.deleteLabel}>
        {isSwiping && (
          <>
            <TrashIcon size={20} color={colors.danger} />
            <AppText variant="label" tone="danger">
              {t('common.delete')}
            </AppText>
          </>
        )}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      containerStyle={[styles.container, isSwiping && styles.swiping]}
      renderRightActions={renderDeleteLabel}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={handleOpen}
    >
      {renderRow({ disabled: isSwiping })}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    container: { borderRadius: radii.card },
    swiping: { backgroundColor: colors.dangerFill },
    deleteLabel: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
  }),
);
