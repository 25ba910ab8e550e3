import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useIsOnline } from '@/state/connectivity';
import { PhotoViewer } from './PhotoViewer';
import type { Photo } from './usePhotos';

interface PhotoGridProps {
  photos: Photo[];
  /** Adds a remove button to each thumbnail. */
  onRemove?: (photoPath: string) => void;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ photos, onRemove }: PhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [openIndex, setOpenIndex] = useState<number>();
  if (photos.length === 0) return null;

  return (
    <View style={styles.grid}>
      {photos.map(({ path, thumbnail }, index) => (
        <View key={path}>
          <Touchable
            aria-label={t('stores.photos.position', { number: index + 1, total: photos.length })}
            onPress={() => setOpenIndex(index)}
            style={styles.thumbnail}
          >
            <Icon name="image" size={24} color={colors.iconMuted} />
            {/* The key makes a thumbnail that failed offline load again after a reconnect. */}
            <Image key={String(isOnline)} source={thumbnail} style={StyleSheet.absoluteFill} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('stores.photos.remove', { number: index + 1 })}
              onPress={() => onRemove(path)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={18} color={colors.textOnAccent} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {openIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    paddingVertical: spacing.tiny,
  },
  thumbnail: {
    width: 76,
    height: 76,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
  // The offset keeps the 44-point target clear of the thumbnail's center.
  removeButton: {
    position: 'absolute',
    top: -spacing.small,
    right: -spacing.small,
    alignItems: 'center',
  },
  removeIcon: { padding: 2, borderRadius: radii.pill, backgroundColor: colors.text },
});
