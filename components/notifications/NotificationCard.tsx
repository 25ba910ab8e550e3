import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TAB_ICONS } from '@/constants/navigation';
import { colors, radii, sectionColors, spacing, tones, type Tone } from '@/constants/theme';
import type { Notification } from '@/services/api/notifications';
import { formatTimestamp } from '@/utils/format';
import { getTargetHref } from '@/utils/notifications';

interface NotificationCardProps {
  notification: Notification;
  onRead: (id: string) => void;
}

const MARKER_SIZE = 36;

function getMarker({ type, targetType }: Notification): { icon: IconName; tone: Tone } {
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
  const { icon, tone } = getMarker(notification);
  const href = getTargetHref(notification);

  function openNotification(): void {
    if (!read) onRead(id);
    if (href) router.push(href);
  }

  return (
    <Card onPress={href || !read ? openNotification : undefined} style={styles.card}>
      <View style={[styles.marker, { backgroundColor: tones[tone].background }]}>
        <Icon name={icon} color={tones[tone].text} />
      </View>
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
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1, gap: spacing.tiny },
  unreadTitle: { fontWeight: '700' },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  chevron: { justifyContent: 'center', marginHorizontal: -spacing.tiny },
});
