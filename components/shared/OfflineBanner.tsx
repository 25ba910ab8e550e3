import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueueControls } from '@/components/stores/queue/QueueControls';
import { QueueSheet } from '@/components/stores/queue/QueueSheet';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, spacing } from '@/constants/theme';
import { useQueueEntries } from '@/context/StageQueueContext';
import { useConnectivity, useIsOnline } from '@/state/connectivity';
import { formatTimestamp } from '@/utils/format';

/** Red while the app is offline, and amber while it is online with unsent stage changes. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const lastSyncedAt = useConnectivity((state) => (state.isOnline ? null : state.lastSyncedAt));
  const hasEntries = useQueueEntries().length > 0;
  const [isQueueOpen, setIsQueueOpen] = useState(false);

  return (
    <>
      {(!isOnline || hasEntries) && (
        <View role="status" style={[styles.banner, isOnline && styles.onlineBanner]}>
          <Icon
            name={isOnline ? 'cloud-upload' : 'cloud-offline'}
            size={18}
            color={colors.textOnAccent}
          />
          <View style={styles.labels}>
            <AppText variant="label" color={colors.textOnAccent}>
              {isOnline ? t('stores.queue.title') : t('common.offline.title')}
            </AppText>
            {lastSyncedAt && (
              <AppText variant="caption" color={colors.textOnAccent} style={styles.time}>
                {t('common.offline.lastSynced', { time: formatTimestamp(lastSyncedAt) })}
              </AppText>
            )}
          </View>
          {hasEntries && <QueueControls onOpenQueue={() => setIsQueueOpen(true)} />}
        </View>
      )}
      {isQueueOpen && <QueueSheet onClose={() => setIsQueueOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.danger,
  },
  onlineBanner: { backgroundColor: colors.warning },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    paddingVertical: spacing.small,
  },
  time: { flexShrink: 1 },
});
