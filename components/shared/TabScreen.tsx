import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { getTabTitleKey, ROLE_NAVIGATION, type TabName } from '@/constants/navigation';
import { useCurrentUser } from '@/context/CurrentUserContext';
import { Screen, type ScreenProps } from './Screen';

interface TabScreenProps extends Omit<ScreenProps, 'title' | 'isTopLevel'> {
  name: TabName;
}

/** A screen of the tab navigator. It has a back button for the roles that open it from Menu. */
export function TabScreen({ name, ...screenProps }: TabScreenProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  // The tab bar already keeps the content clear of the home indicator.
  const insets = { ...useSafeAreaInsets(), bottom: 0 };
  return (
    <SafeAreaInsetsContext.Provider value={insets}>
      <Screen
        {...screenProps}
        title={t(getTabTitleKey(name, role))}
        isTopLevel={ROLE_NAVIGATION[role].tabs.includes(name)}
      />
    </SafeAreaInsetsContext.Provider>
  );
}
