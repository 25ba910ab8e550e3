import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors, radii, sectionColors, spacing } from '@/constants/theme';

export function UploadProgress({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.round(fraction * 100);
  return (
    <View accessible role="progressbar" style={styles.container}>
      <AppText variant="caption">{t('stores.photos.uploading', { percent })}</AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.tiny },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { flex: 1, backgroundColor: sectionColors.stores },
});
