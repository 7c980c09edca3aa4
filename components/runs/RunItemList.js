import { useCallback } from 'react';
import Animated, { LayoutAnimationConfig, LinearTransition } from 'react-native-reanimated';

import { useRunItemHandlers } from '../../hooks/useRunItemHandlers';
import { durations } from '../../styles/tokens';
import { getRecordId } from '../../utils/collections';
import { canRemoveItem } from '../../utils/runs';
import { SCROLL_PROPS } from '../layout/Screen';
import { RunItemRow } from './RunItemRow';
import { RunProgress } from './RunProgress';

const ROW_TRANSITION = LinearTransition.duration(durations.fade);

export function RunItemList({ ref, run, isEditing, footer }) {
  const handlers = useRunItemHandlers(run.scenarioId);
  const { scenarioColorSnapshot: color, scenarioIconSnapshot: icon } = run;
  const itemCount = run.items.length;

  // With a stable `renderItem` and `strictMode`, FlatList renders only the cells whose item changed.
  const renderItem = useCallback(
    ({ item }) => (
      <RunItemRow
        item={item}
        color={color}
        icon={icon}
        canRemove={isEditing && canRemoveItem(item, itemCount)}
        handlers={handlers}
      />
    ),
    [color, icon, isEditing, itemCount, handlers],
  );

  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <Animated.FlatList
        {...SCROLL_PROPS}
        ref={ref}
        testID="runItemList"
        strictMode
        data={run.items}
        keyExtractor={getRecordId}
        renderItem={renderItem}
        itemLayoutAnimation={ROW_TRANSITION}
        // Android would drop the focus of the text fields in the footer.
        removeClippedSubviews={false}
        ListHeaderComponent={<RunProgress run={run} />}
        ListFooterComponent={footer}
      />
    </LayoutAnimationConfig>
  );
}
