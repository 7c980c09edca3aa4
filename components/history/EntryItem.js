import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useAspectRatio, useGetPhotoUri } from '../../hooks/usePhoto';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';
import { Touchable } from '../controls/Touchable';
import { CheckIcon, ImageOffIcon } from '../icons';
import { ListRow } from '../layout/ListRow';
import { Notice } from '../layout/Notice';

/** Shows the photo's whole frame. */
function EntryPhoto({ uri, label, onPress }) {
  const styles = useStyles();
  const aspectRatio = useAspectRatio(uri);
  return (
    <Touchable label={label} style={styles.photoFrame} onPress={onPress}>
      <Image source={{ uri }} resizeMode="contain" style={[styles.photo, { aspectRatio }]} />
    </Touchable>
  );
}

/** One action of a history entry. Consecutive items draw one bordered card together. */
export function EntryItem({ run, item }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { getAccent } = useTheme();
  const { t, formatter } = useLocale();
  const getPhotoUri = useGetPhotoUri();
  const title = item.actionTitleSnapshot;
  const uri = item.photoUri && getPhotoUri(item.photoUri);

  return (
    <View
      style={[
        styles.item,
        item === run.items[0] && styles.firstItem,
        item === run.items.at(-1) && styles.lastItem,
      ]}
    >
      <ListRow
        leading={
          <CheckIcon size={20} strokeWidth={2.5} color={getAccent(run.scenarioColorSnapshot)} />
        }
        title={title}
        value={formatter.formatTimestamp(item.doneAt, run.utcOffsetMinutes)}
      />
      {item.photoUri && (
        <View style={styles.photoArea}>
          {uri ? (
            <EntryPhoto
              uri={uri}
              label={t('photo.open', { title })}
              onPress={() => navigation.navigate('PhotoViewer', { run, itemId: item.id })}
            />
          ) : (
            <Notice icon={ImageOffIcon} message={t('photo.removed')} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    item: {
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    firstItem: {
      marginTop: spacing.sm,
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastItem: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    photoArea: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    photoFrame: { borderRadius: radii.control, backgroundColor: colors.mutedSurface },
    photo: { width: '100%' },
  }),
);
