import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import { FilterBar } from '@/components/shared/FilterBar';
import { RecordList } from '@/components/shared/RecordList';
import { TabScreen } from '@/components/shared/TabScreen';
import { WriteButton } from '@/components/shared/WriteButton';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotificationList,
  useUnreadCount,
} from '@/hooks/useNotifications';
import { describeError } from '@/utils/errorMessages';
import { showErrorToast, showSuccessToast } from '@/utils/toast';

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const query = useNotificationList(isUnreadOnly ? { unread: true } : {});
  const unreadCount = useUnreadCount();
  const { mutate: markRead } = useMarkNotificationRead();
  const markAllMutation = useMarkAllNotificationsRead();

  function markAllRead(): void {
    markAllMutation.mutate(undefined, {
      onSuccess: () => showSuccessToast(t('notifications.markedAllRead')),
      onError: (error) => showErrorToast(describeError(error)),
    });
  }

  const emptyState: EmptyStateProps = isUnreadOnly
    ? {
        icon: 'checkmark-done',
        title: t('notifications.allReadTitle'),
        action: { label: t('notifications.showAll'), onPress: () => setIsUnreadOnly(false) },
      }
    : {
        icon: 'notifications-outline',
        title: t('notifications.emptyTitle'),
        message: t('notifications.emptyMessage'),
      };

  return (
    <TabScreen
      name="notifications"
      section="notifications"
      subtitle={
        unreadCount > 0
          ? t('notifications.unreadCount', { unreadCount })
          : t('notifications.subtitle')
      }
    >
      <FilterBar>
        <View style={styles.toolbar}>
          <ChipGroup
            options={[
              { value: false, label: t('common.all') },
              { value: true, label: t('notifications.unread') },
            ]}
            value={isUnreadOnly}
            onChange={setIsUnreadOnly}
          />
          {unreadCount > 0 && (
            <WriteButton
              variant="link"
              label={t('notifications.markAllRead')}
              isLoading={markAllMutation.isPending}
              onPress={markAllRead}
            />
          )}
        </View>
      </FilterBar>
      <RecordList
        query={query}
        items={query.data?.items}
        renderItem={(notification) => (
          <NotificationCard notification={notification} onRead={markRead} />
        )}
        emptyState={emptyState}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
