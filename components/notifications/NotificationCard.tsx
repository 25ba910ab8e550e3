import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconMarker, type IconMarkerProps } from '@/components/ui/IconMarker';
import { TAB_ICONS } from '@/constants/navigation';
import { colors, sectionColors, spacing } from '@/constants/theme';
import type { Notification } from '@/services/api/notifications';
import { formatTimestamp } from '@/utils/format';
import { getTargetHref } from '@/utils/notifications';

interface NotificationCardProps {
  notification: Notification;
  onRead: (id: string) => void;
}

function getMarker({ type, targetType }: Notification): IconMarkerProps {
  if (type === 'bill_due') return { icon: 'alarm', tone: 'amber' };
  if (type === 'payment_received') return { icon: 'cash', tone: 'green' };
  if (targetType === 'store') return { icon: TAB_ICONS.stores, tone: 'purple' };
  if (targetType === null) return { icon: 'megaphone', tone: 'blue' };
  return { icon: TAB_ICONS.contracts, tone: 'purple' };
}

/** Shows the whole text, because a system message has no other screen. */
export function NotificationCard({ notification, onRead }: NotificationCardProps): ReactNode {
  const { t } = useTranslation();
  const { id, title, body, read, at } = notification;
  const href = getTargetHref(notification);

  function openNotification(): void {
    if (!read) onRead(id);
    if (href) router.push(href);
  }

  return (
    <Card onPress={href || !read ? openNotification : undefined} style={styles.card}>
      <IconMarker {...getMarker(notification)} />
      <View style={styles.text}>
        <AppText style={!read && styles.unreadTitle}>{title}</AppText>
        <AppText variant="secondary" color={read ? undefined : colors.text}>
          {body}
        </AppText>
        <View style={styles.footer}>
          <AppText variant="caption">{formatTimestamp(at)}</AppText>
          {!read && (
            <AppText variant="badge" color={sectionColors.notifications}>
              {t('notifications.unread')}
            </AppText>
          )}
        </View>
      </View>
      {href && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" color={colors.iconMuted} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.cardGap },
  text: { flex: 1, gap: spacing.tiny },
  unreadTitle: { fontWeight: '700' },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  chevron: { justifyContent: 'center', marginHorizontal: -spacing.tiny },
});
