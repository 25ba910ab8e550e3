import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignOutButton } from '@/components/account/SignOutButton';
import { ScreenContent } from '@/components/shared/ScreenContent';
import { TabScreen } from '@/components/shared/TabScreen';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ROLE_NAVIGATION, TAB_ICONS } from '@/constants/navigation';
import { sectionColors, spacing } from '@/constants/theme';
import { useCurrentUser, useHasPermission } from '@/context/CurrentUserContext';
import { useUnreadCount } from '@/hooks/useNotifications';
import { joinDetails } from '@/utils/format';
import { formatBadgeCount } from '@/utils/notifications';

export default function MenuScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canSendMessage = useHasPermission('message.send');
  const unreadCount = useUnreadCount();
  const unreadBadge = unreadCount > 0 && (
    <Badge
      tone="red"
      label={t('notifications.unreadCount', { unreadCount: formatBadgeCount(unreadCount) })}
    />
  );

  return (
    <TabScreen name="menu" section="menu" subtitle={user.companyName}>
      <ScreenContent>
        <Card style={styles.profile}>
          <Avatar name={user.displayName} size={56} />
          <View style={styles.profileText}>
            <AppText variant="heading">{user.displayName}</AppText>
            <AppText variant="secondary">{user.email}</AppText>
            <AppText variant="label" color={sectionColors.menu}>
              {joinDetails(t(`common.roles.${user.role}`), user.partnerName)}
            </AppText>
          </View>
        </Card>
        <RowGroup>
          {ROLE_NAVIGATION[user.role].menuItems.map((name) => (
            <ListRow
              key={name}
              icon={TAB_ICONS[name]}
              title={t(`common.tabs.${name}`)}
              accessory={name === 'notifications' && unreadBadge}
              onPress={() => router.navigate(`/${name}`)}
            />
          ))}
          {canSendMessage && (
            <ListRow
              icon="megaphone"
              title={t('notifications.sendMessage')}
              onPress={() => router.push('/messages/new')}
            />
          )}
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="settings"
            title={t('account.settings')}
            onPress={() => router.push('/settings')}
          />
        </RowGroup>
        <SignOutButton />
      </ScreenContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
  profileText: { flex: 1, gap: 2 },
});
