import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { colors, spacing } from '@/constants/theme';
import type { Photo } from './usePhotos';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];

  function showAdjacentPhoto(indexOffset: number): void {
    if (photos[index + indexOffset]) setIndex(index + indexOffset);
  }

  return (
    <Overlay
      onClose={onClose}
      style={[styles.viewer, { paddingBottom: insets.bottom + spacing.gutter }]}
    >
      <IconButton
        icon="close"
        label={t('common.close')}
        color={colors.textOnAccent}
        onPress={onClose}
        style={styles.closeButton}
      />
      {photo && <ZoomablePhoto key={photo.path} source={photo.full} onSwipe={showAdjacentPhoto} />}
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label={t('stores.photos.previous')}
          color={colors.textOnAccent}
          disabled={index === 0}
          onPress={() => showAdjacentPhoto(-1)}
        />
        <AppText variant="label" color={colors.textOnAccent}>
          {t('stores.photos.position', { number: index + 1, total: photos.length })}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('stores.photos.next')}
          color={colors.textOnAccent}
          disabled={index === photos.length - 1}
          onPress={() => showAdjacentPhoto(1)}
        />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.photoBackdrop },
  closeButton: { alignSelf: 'flex-end', marginHorizontal: spacing.small },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.small,
  },
});
