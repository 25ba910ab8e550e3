import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, spacing } from '@/constants/theme';
import { useConnectivity, useIsOnline } from '@/state/connectivity';
import { formatTimestamp } from '@/utils/format';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;

  // The time cannot change while the app is offline, so it needs no subscription.
  const { lastSyncedAt } = useConnectivity.getState();
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-offline" size={18} color={colors.textOnAccent} />
      <AppText variant="label" color={colors.textOnAccent}>
        {t('common.offline.title')}
      </AppText>
      {lastSyncedAt && (
        <AppText variant="secondary" color={colors.textOnAccent} style={styles.time}>
          {t('common.offline.lastSynced', { time: formatTimestamp(lastSyncedAt) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    backgroundColor: colors.danger,
  },
  time: { flex: 1 },
});
