import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { getTabTitleKey, ROLE_NAVIGATION, TAB_ICONS, type TabName } from '@/constants/navigation';
import { colors, sectionColors, spacing, typography } from '@/constants/theme';
import { useCurrentUser } from '@/context/CurrentUserContext';
import { useUnreadCount } from '@/hooks/useNotifications';
import { useReopenForm } from '@/hooks/useReopenForm';
import { formatBadgeCount } from '@/utils/notifications';

/** Taller than the default, which clips Chinese labels. */
const TAB_BAR_HEIGHT = 58;

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  useReopenForm();

  const { tabs } = ROLE_NAVIGATION[role];
  const hiddenTabs = (Object.keys(TAB_ICONS) as TabName[]).filter((name) => !tabs.includes(name));
  const badgeTab = tabs.includes('notifications') ? 'notifications' : 'menu';
  const badgeOptions = {
    tabBarBadge: formatBadgeCount(unreadCount),
    tabBarBadgeStyle: styles.badge,
    tabBarAccessibilityLabel: t('notifications.tabLabel', {
      title: t(getTabTitleKey(badgeTab, role)),
      unreadCount,
    }),
  };

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: sectionColors.clients,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingHorizontal: spacing.tiny },
        tabBarItemStyle: styles.item,
        tabBarLabelStyle: typography.iconLabel,
        tabBarAllowFontScaling: false,
      }}
    >
      {tabs.map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(getTabTitleKey(name, role)),
            tabBarIcon: ({ color }) => <Icon name={TAB_ICONS[name]} size={24} color={color} />,
            ...(name === badgeTab && unreadCount > 0 && badgeOptions),
          }}
        />
      ))}
      {hiddenTabs.map((name) => (
        <Tabs.Screen key={name} name={name} options={{ href: null }} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  // Each tab starts from its label's width, so that "Reconciliation" fits on a narrow phone.
  item: { flex: undefined, flexGrow: 1, flexBasis: 'auto' },
  // The badge is at most as wide as the icon, and "99+" must fit.
  badge: {
    end: 0,
    paddingHorizontal: 2,
    fontSize: 10,
    color: colors.textOnAccent,
    backgroundColor: colors.danger,
  },
});
