import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { getRecordId } from '../../utils/collections';
import { AppText } from '../AppText';
import { CheckRow } from '../controls/CheckRow';
import { Card } from '../layout/Card';
import { SCROLL_PROPS } from '../layout/Screen';

/** A list of checkboxes. `options` is `[{ id, title, isSelected, isDisabled, note }]`. */
export function SelectionList({ options, onToggle, header }) {
  function renderOption({ item: { id, title, isSelected, isDisabled, note } }) {
    return (
      <Card style={styles.cell}>
        <CheckRow
          title={title}
          label={note ? `${title}, ${note}` : title}
          isChecked={isSelected}
          disabled={isDisabled}
          onPress={() => onToggle(id)}
        >
          {note && (
            <AppText variant="caption" tone={isDisabled ? 'danger' : 'textTertiary'}>
              {note}
            </AppText>
          )}
        </CheckRow>
      </Card>
    );
  }

  return (
    <FlatList
      {...SCROLL_PROPS}
      data={options}
      keyExtractor={getRecordId}
      renderItem={renderOption}
      // Android would drop the focus of a text field in the header.
      removeClippedSubviews={false}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
    />
  );
}

const styles = StyleSheet.create({
  cell: { marginBottom: spacing.sm },
});
