import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import { AppText } from '../components/AppText';
import { IconButton } from '../components/controls/IconButton';
import { ChevronLeftIcon, ChevronRightIcon, ImageOffIcon } from '../components/icons';
import { EmptyState } from '../components/layout/EmptyState';
import { MediaScreen } from '../components/layout/MediaScreen';
import { layoutStyles, ScrollContent } from '../components/layout/Screen';
import { ZoomablePhoto } from '../components/photos/ZoomablePhoto';
import { useLocale } from '../hooks/useLocale';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useGetPhotoUri } from '../hooks/usePhoto';
import { spacing } from '../styles/tokens';
import { getRecordId } from '../utils/collections';
import { capitalizeText } from '../utils/formatter';
import { listPhotoItems } from '../utils/runs';

function PhotoPager({ run, photos, initialIndex }) {
  const { t, formatter } = useLocale();
  const [index, setIndex] = useState(initialIndex);
  const [containerSize, handleLayout] = useMeasuredSize();
  const galleryRef = useRef(null);
  const { actionTitleSnapshot: title, doneAt } = photos[index];
  // A run in progress shows its times in the current time zone.
  const utcOffsetMinutes = run.utcOffsetMinutes ?? undefined;
  const hasSeveralPhotos = photos.length > 1;

  function showPhoto(newIndex) {
    galleryRef.current.setIndex(newIndex);
    setIndex(newIndex);
  }

  function renderPhoto({ uri, actionTitleSnapshot }) {
    return <ZoomablePhoto uri={uri} label={actionTitleSnapshot} containerSize={containerSize} />;
  }

  return (
    <MediaScreen
      title={
        hasSeveralPhotos ? t('photo.position', { position: index + 1, total: photos.length }) : null
      }
    >
      <View style={layoutStyles.fill} onLayout={handleLayout}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          keyExtractor={getRecordId}
          renderItem={renderPhoto}
          tapOnEdgeToItem={false}
          onIndexChange={setIndex}
        />
      </View>
      <View style={[layoutStyles.column, styles.caption]}>
        {hasSeveralPhotos && (
          <IconButton
            icon={ChevronLeftIcon}
            label={t('photo.previous')}
            isDisabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
        )}
        <View accessible aria-live="polite" style={layoutStyles.fill}>
          <AppText variant="cardTitle" isCentered>
            {title}
          </AppText>
          <AppText variant="caption" tone="textSecondary" isCentered>
            {capitalizeText(formatter.formatDayAndTime(doneAt, utcOffsetMinutes))}
          </AppText>
        </View>
        {hasSeveralPhotos && (
          <IconButton
            icon={ChevronRightIcon}
            label={t('photo.next')}
            isDisabled={index === photos.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        )}
      </View>
    </MediaScreen>
  );
}

export function PhotoViewerScreen({ route }) {
  const { run, itemId } = route.params;
  const { t } = useLocale();
  const getPhotoUri = useGetPhotoUri();
  const photos = listPhotoItems(run)
    .map((item) => ({ ...item, uri: getPhotoUri(item.photoUri) }))
    .filter(({ uri }) => uri !== null);
  const initialIndex = photos.findIndex(({ id }) => id === itemId);

  if (initialIndex === -1) {
    return (
      <MediaScreen>
        <ScrollContent>
          <EmptyState icon={ImageOffIcon} title={t('photo.removed')} />
        </ScrollContent>
      </MediaScreen>
    );
  }
  return <PhotoPager key={photos.length} run={run} photos={photos} initialIndex={initialIndex} />;
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg },
});
