import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useIsUploading, useQueueEntries, useStageQueue } from '@/context/StageQueueContext';
import { getHealth } from '@/services/api/health';
import { describeError } from '@/utils/errorMessages';
import { showErrorToast } from '@/utils/toast';
import { startSync } from './startSync';

/** The banner's count of queue entries and its sync button. */
export function QueueControls({ onOpenQueue }: { onOpenQueue: () => void }): ReactNode {
  const { t } = useTranslation();
  const queue = useStageQueue();
  const entries = useQueueEntries();
  const isUploading = useIsUploading();
  const refusedCount = entries.filter(({ refusal }) => refusal).length;
  const label =
    refusedCount > 0
      ? t('stores.queue.refusedCount', { entryCount: refusedCount })
      : t('stores.queue.pendingCount', { entryCount: entries.length });

  /** The queue sends nothing while offline, and an answer from `/health` ends that state. */
  function requestSync(): void {
    getHealth().then(
      () => startSync(queue),
      (error: unknown) => showErrorToast(describeError(error)),
    );
  }

  return (
    <View style={styles.controls}>
      <Touchable aria-label={label} onPress={onOpenQueue}>
        <Badge label={label} tone="amber" />
      </Touchable>
      {isUploading && (
        <ActivityIndicator
          aria-label={t('stores.queue.status.sending')}
          color={colors.textOnAccent}
          style={styles.syncButton}
        />
      )}
      {!isUploading && refusedCount < entries.length && (
        <IconButton
          icon="sync"
          label={t('stores.queue.sendNow')}
          color={colors.textOnAccent}
          onPress={requestSync}
          style={styles.syncButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  syncButton: { width: sizes.touchTarget, marginRight: -spacing.small },
});
