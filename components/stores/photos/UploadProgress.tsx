import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { sectionColors, spacing } from '@/constants/theme';

export function UploadProgress({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.round(fraction * 100);
  return (
    <View accessible role="progressbar" style={styles.container}>
      <AppText variant="caption">{t('stores.photos.uploading', { percent })}</AppText>
      <ProgressBar percent={percent} color={sectionColors.stores} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.tiny },
});
