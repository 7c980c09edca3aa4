import { StyleSheet } from 'react-native';

import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { sizes } from '../../styles/tokens';
import { IconButton } from '../controls/IconButton';
import { EllipsisIcon } from '../icons';
import { ListRow } from '../layout/ListRow';
import { DialogFrame } from './DialogFrame';

function MenuDialog({ items, onClose }) {
  return (
    <DialogFrame layoutStyle={styles.layout} cardStyle={styles.card} onClose={onClose}>
      {items.map((item) => (
        <ListRow
          key={item.title}
          icon={item.icon}
          title={item.title}
          trailingIcon={null}
          onPress={() => onClose(item)}
        />
      ))}
    </DialogFrame>
  );
}

/** `items` is `[{ icon, title, onPress }]`. An item runs after the menu has closed. */
export function OverflowMenu({ items }) {
  const { t } = useLocale();
  const { showDialog } = useFeedback();

  async function openMenu() {
    const item = await showDialog({ component: MenuDialog, items });
    await item?.onPress();
  }

  return <IconButton icon={EllipsisIcon} label={t('common.more')} onPress={openMenu} />;
}

const styles = StyleSheet.create({
  layout: {
    maxWidth: sizes.maxContentWidth,
    marginHorizontal: 'auto',
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    paddingTop: sizes.header,
  },
  card: { maxWidth: 288 },
});
