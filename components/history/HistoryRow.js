import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useGetPhotoUri } from '../../hooks/usePhoto';
import { spacing } from '../../styles/tokens';
import { getThumbnailPath } from '../../utils/photoPaths';
import { getCompletionDate, listPhotoPaths } from '../../utils/runs';
import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { DecorativeTile } from '../DecorativeTile';
import { Card } from '../layout/Card';
import { Thumbnail } from '../photos/Thumbnail';

const MAX_THUMBNAIL_COUNT = 3;
const THUMBNAIL_SIZE = 64;

function ThumbnailStrip({ photoPaths }) {
  const getPhotoUri = useGetPhotoUri();
  const uris = photoPaths.map((path) => getPhotoUri(getThumbnailPath(path))).filter(Boolean);
  if (uris.length === 0) return null;
  return (
    <View style={styles.thumbnails}>
      {uris.slice(0, MAX_THUMBNAIL_COUNT).map((uri) => (
        <Thumbnail key={uri} uri={uri} size={THUMBNAIL_SIZE} />
      ))}
      {uris.length > MAX_THUMBNAIL_COUNT && (
        <AppText variant="label" tone="textTertiary">
          {`+${uris.length - MAX_THUMBNAIL_COUNT}`}
        </AppText>
      )}
    </View>
  );
}

export const HistoryRow = memo(function HistoryRow({ historyKey, run }) {
  const navigation = useNavigation();
  const { t, formatter } = useLocale();
  const name = run.scenarioNameSnapshot;
  const time = formatter.formatTime(run.completedAt, run.utcOffsetMinutes);
  const notes = run.notes.trim().replace(/\s+/g, ' ');
  const detail = notes
    ? t('history.quotedNotes', { notes })
    : t('common.actionCount', { count: run.items.length });
  const day = formatter.formatLongDay(getCompletionDate(run));

  return (
    <Card>
      <Touchable
        label={`${name}, ${day}, ${time}, ${detail}`}
        style={styles.row}
        onPress={() => navigation.navigate('HistoryEntry', { historyKey })}
      >
        <DecorativeTile
          icon={run.scenarioIconSnapshot}
          color={run.scenarioColorSnapshot}
          size={40}
        />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="strong" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="label">{time}</AppText>
          </View>
          <AppText variant="caption" tone="textTertiary" numberOfLines={2}>
            {detail}
          </AppText>
          <ThumbnailStrip photoPaths={listPhotoPaths(run)} />
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  thumbnails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.sm,
  },
});
