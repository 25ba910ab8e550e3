import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { useQueueEntries } from '@/context/StageQueueContext';
import { QueueEntryRow } from './QueueEntryRow';

/** Lists every queue entry, including those of stores that the user can no longer open. */
export function QueueSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('stores.queue.title')} onClose={onClose}>
      <FlatList
        data={useQueueEntries()}
        renderItem={({ item }) => <QueueEntryRow entry={item} showsStoreName />}
        ListEmptyComponent={
          <EmptyState icon="cloud-done-outline" title={t('stores.queue.empty')} />
        }
        style={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
});
