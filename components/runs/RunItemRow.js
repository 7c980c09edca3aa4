import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useGetPhotoUri } from '../../hooks/usePhoto';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';
import { getThumbnailPath } from '../../utils/photoPaths';
import { isItemDone } from '../../utils/runs';
import { AppText } from '../AppText';
import { CheckMark } from '../controls/CheckMark';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { DecorativeTile } from '../DecorativeTile';
import { CameraIcon, TrashIcon } from '../icons';
import { AnimatedRow } from '../layout/AnimatedRow';
import { Card } from '../layout/Card';
import { Thumbnail } from '../photos/Thumbnail';

const THUMBNAIL_SIZE = 52;

/** `handlers` is `{ toggleItem, openPhoto, removeItem }`. It must be stable, for `memo`. */
export const RunItemRow = memo(function RunItemRow({ item, color, icon, canRemove, handlers }) {
  const { colors } = useTheme();
  const { t, formatter } = useLocale();
  const getPhotoUri = useGetPhotoUri();
  const title = item.actionTitleSnapshot;
  const isDone = isItemDone(item);
  const needsPhoto = item.requiresPhoto && !isDone;
  const doneText = isDone && t('run.done', { when: formatter.formatTimePhrase(item.doneAt) });
  const detail = needsPhoto ? t('run.needsPhoto') : doneText;

  return (
    <AnimatedRow style={styles.cell}>
      <Card isMuted={isDone} style={styles.card}>
        <Touchable
          role="checkbox"
          label={title}
          aria-checked={isDone}
          aria-valuetext={detail || undefined}
          style={styles.main}
          onPress={() => handlers.toggleItem(item)}
        >
          <CheckMark isChecked={isDone} color={color} />
          <View style={styles.text}>
            <AppText variant="itemTitle">{title}</AppText>
            {detail && (
              <View style={styles.detail}>
                {needsPhoto && <CameraIcon size={14} color={colors.textTertiary} />}
                <AppText variant="caption" tone="textTertiary" style={styles.text}>
                  {detail}
                </AppText>
              </View>
            )}
          </View>
          {!item.photoUri && !canRemove && (
            <DecorativeTile
              icon={item.actionIconSnapshot ?? icon}
              color={item.actionColorSnapshot ?? color}
              hasBackground={false}
            />
          )}
        </Touchable>
        {item.photoUri && (
          <Touchable
            label={t('photo.open', { title })}
            style={[styles.trailing, styles.thumbnail]}
            onPress={() => handlers.openPhoto(item)}
          >
            <Thumbnail uri={getPhotoUri(getThumbnailPath(item.photoUri))} size={THUMBNAIL_SIZE} />
          </Touchable>
        )}
        {canRemove && (
          <View style={styles.trailing}>
            <IconButton
              icon={TrashIcon}
              tone="danger"
              label={t('run.removeItem', { title })}
              onPress={() => handlers.removeItem(item)}
            />
          </View>
        )}
      </Card>
    </AnimatedRow>
  );
});

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  trailing: { marginRight: spacing.md },
  thumbnail: { borderRadius: radii.thumbnail },
});
